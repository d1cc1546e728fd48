import { foldFullWidthForms, INVISIBLE_CHARACTERS } from './normalization';

export interface ListItem {
  text: string;
  indentLength: number;
  hasMarker: boolean;
}

const MARKER_PATTERNS = [
  // Dashes, arrows and quotation signs.
  /[-*+>\u2010-\u2015\u2212→⇒➔➜➡➢➤]/,
  // Bullets, with the geometric shapes and the private-use ones of word processors.
  /[•‣⁃∙·・★☆\u25A0-\u25FF\uF0A7\uF0B7]|🔸|🔹|👉/,
  // Checkboxes.
  /[☐☑☒✓✔✅⬜]|\[[ x]?\]/,
  // Numbering. The lookaheads exclude "1.5 min" and "1 - 2 min".
  /\(?\d{1,3}\.?\)|\d{1,3}\.(?!\d)|\d{1,3}(?: [-–—] |[-:] |\t)(?=[^\d\s:])/,
  /[\u2460-\u2473]|\d\uFE0F?\u20E3/,
  // Lettering, as in "a)" and "B2.".
  /\(?[a-h]\d?[.)](?=\s)/,
];
const MAX_MARKER_COUNT = 4;
const SPACING = `(?:[\\s${INVISIBLE_CHARACTERS}]|\u200C|\u200D|\uFE0F)*`;
const MARKER = MARKER_PATTERNS.map(({ source }) => source).join('|');
const PREFIX_PATTERN = new RegExp(
  `^(${SPACING})((?:(?:${MARKER})${SPACING}){0,${MAX_MARKER_COUNT}})`,
  'i',
);

/** Separates a line from its indentation, bullet, numbering and checkbox. */
export function parseListItem(line: string): ListItem {
  const [prefix = '', indent = '', markers = ''] =
    PREFIX_PATTERN.exec(foldFullWidthForms(line)) ?? [];
  return {
    text: line.slice(prefix.length),
    indentLength: indent.replace(/[^ \t\u00A0\u2000-\u200A\u3000]/g, '').length,
    hasMarker: markers !== '',
  };
}
