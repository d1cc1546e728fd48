/** Direction marks, zero-width spaces and fillers. The two joiners are not among them. */
export const INVISIBLE_CHARACTERS =
  '\u00AD\u061C\u180E\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFEFF\uFFFC';
const INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');

export function foldFullWidthForms(text: string): string {
  // Normalizing everything would also turn "2²" into "22".
  return text.replace(/[\uFF01-\uFF5E]/g, character =>
    character.normalize('NFKC'),
  );
}

/** Folds full-width forms and removes the invisible marks that pasted text carries. */
export function normalizeTypedText(text: string): string {
  return foldFullWidthForms(text)
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\u200C|\u200D/g, '')
    .trim();
}

/**
 * Removes invisible characters and collapses whitespace. A joiner inside a word
 * is kept, because emoji sequences and Persian spelling depend on it.
 */
export function cleanPastedText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/(\u200C|\u200D)+/g, '$1')
    .replace(/(^|\s)(?:\u200C|\u200D|\uFE0F)+/g, '$1')
    .replace(/(?:\u200C|\u200D)(?=\s|$)/g, '')
    .replace(/\s+/g, ' ');
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\r\n\v\f\u0085\u2028\u2029]/);
}
