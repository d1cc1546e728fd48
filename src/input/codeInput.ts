import { CODE_ALPHABET, CODE_LENGTH } from '../../protocol/sessionCode';
import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './normalization';

const LINK_PATTERN = /\/join\/([a-z0-9]+)/i;
/** Spaces, hyphens, dashes, quotes and sentence punctuation. */
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212"'\u2018-\u201D.,]/g;

/** Accepts a code in any case or spacing, or a link anywhere in a pasted message. */
export function parseCodeInput(input: string): ParseResult<string> {
  const text = normalizeTypedText(input);
  const linkedCode = LINK_PATTERN.exec(text)?.[1];
  if (!linkedCode && text.includes('://')) {
    return {
      error:
        'That link has no session code. Ask the host for the link under Share.',
    };
  }
  const code = (linkedCode ?? text)
    .replace(SEPARATOR_PATTERN, '')
    .replace(/[a-z]/g, letter => letter.toUpperCase());
  const characters = Array.from(code);
  if (characters.length === 0) {
    return {
      error: `Enter the ${CODE_LENGTH}-character code or paste a link.`,
    };
  }
  if (characters.length !== CODE_LENGTH) {
    return {
      error: `A code has ${CODE_LENGTH} characters. This one has ${characters.length}.`,
    };
  }
  const invalidCharacter = characters.find(
    character => !CODE_ALPHABET.includes(character),
  );
  return invalidCharacter
    ? {
        error: `Codes never contain “${invalidCharacter}”. Check that character.`,
      }
    : { value: code };
}
