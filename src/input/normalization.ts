/** Folds full-width forms and removes the invisible marks that pasted text carries. */
export function normalizeTypedText(text: string): string {
  return (
    text
      // Normalizing everything would also turn "2²" into "22".
      .replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
      .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
      .trim()
  );
}
