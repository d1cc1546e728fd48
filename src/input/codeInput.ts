import { CODE_ALPHABET, CODE_LENGTH } from '../../protocol/sessionCode';
import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './normalization';

/** A mail scanner that wraps the link percent-encodes its slashes or writes them as underscores. */
const LINK_PATTERN =
  /(?:join(?:\/|%(?:25)?2F|_)|session\/(?=[a-z2-9]{6}\b))([a-z0-9]+)/i;
const LABELLED_CODE_PATTERN =
  /\bcode(?: is)?\W{1,4}([a-z0-9]{3}[ -]?[a-z0-9]{3})\b/i;
const SEPARATOR_PATTERN = /[\s\p{P}<>\u2212]/gu;

/** Accepts a code in any case or spacing, or a link or "Code: …" anywhere in a pasted message. */
export function parseCodeInput(input: string): ParseResult<string> {
  const text = normalizeTypedText(input);
  const linkedCode = (LINK_PATTERN.exec(text) ??
    LABELLED_CODE_PATTERN.exec(text))?.[1];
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
