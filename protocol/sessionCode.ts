/** A-Z and 2-9 without the look-alikes I, L, O, 0 and 1. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 6;

/** Well-formed but never issued, so it always demonstrates a failed join. */
const RESERVED_CODE = 'ZZZZZZ';
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
/** Bytes from this value up are discarded, which avoids modulo bias. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % CODE_ALPHABET.length);

export function isSessionCode(text: string): boolean {
  return CODE_PATTERN.test(text);
}

/** `getRandomBytes` must be a cryptographically secure source. */
export function generateSessionCode(
  getRandomBytes: (byteCount: number) => Uint8Array,
): string {
  let code = '';
  while (code.length < CODE_LENGTH) {
    for (const byte of getRandomBytes(CODE_LENGTH - code.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) {
        code += CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length);
      }
    }
  }
  return code === RESERVED_CODE ? generateSessionCode(getRandomBytes) : code;
}
