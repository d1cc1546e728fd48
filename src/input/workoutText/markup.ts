import { parseListItem } from '../listItem';
import { cleanPastedText, foldFullWidthForms } from '../normalization';
import { convertToAsciiDigit } from '../numberInput';

export interface PlainLine {
  text: string;
  /** Grows with indentation. A list item is deeper than a plain line at its indentation. */
  depth: number;
  isListItem: boolean;
  /** Whether the line is a Markdown heading or ends with a colon. */
  hasHeadingMark: boolean;
}

const QUOTED_NAME_PATTERN = /( "(?:[^"]|"")+")/;

function normalizeUnquotedText(text: string): string {
  const unstyled = Array.from(foldFullWidthForms(text), convertToAsciiDigit)
    .join('')
    .replace(/(\d ?)\*(?= ?[\d(])/g, '$1×')
    .replace(/([a-z)])(?:\*| \* )(?=\d)/gi, '$1 ×')
    .replace(/[✕✖⨯]\uFE0F?/g, '×')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/\u2044/g, '/')
    .replace(/[*`]/g, '')
    .replace(/_/g, ' ');
  return cleanPastedText(unstyled);
}

/** Removes list markers and Markdown, and normalizes all but quoted names. */
export function removeMarkup(line: string): PlainLine {
  const {
    text: itemText,
    indentLength,
    hasMarker,
  } = parseListItem(line.replace(/^\*{1,3}(?=[^\s*][^*]*\*)/, ''));
  const normalized = itemText
    .split(QUOTED_NAME_PATTERN)
    .map((piece, index) => (index % 2 ? piece : normalizeUnquotedText(piece)))
    .join('')
    .trim();
  const cells = normalized.startsWith('|')
    ? cleanPastedText(normalized.replace(/\|/g, ' '))
    : normalized;
  const isHorizontalRule = /^[-–—=+~:#. ]*$/.test(cells);
  return {
    text: isHorizontalRule ? '' : cells.replace(/^#+ /, '').trim(),
    depth: indentLength * 2 + Number(hasMarker),
    isListItem: hasMarker,
    hasHeadingMark: /^#+ |:$/.test(normalized),
  };
}
