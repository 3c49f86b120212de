import { createHash, randomBytes, randomInt } from 'node:crypto';

// Crockford's base 32: no I, L, O or U, so that a code can be read aloud and typed.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_LENGTH = 4;
const CODE_GROUP_COUNT = 3;

/** Returns a session token with 256 random bits. */
export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns a one-time code with 60 random bits, such as `7KQ2-M9XD-4TPA`. */
export function generateCode() {
  const generateCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const generateGroup = () => Array.from({ length: CODE_GROUP_LENGTH }, generateCharacter).join('');
  return Array.from({ length: CODE_GROUP_COUNT }, generateGroup).join('-');
}

/** Returns the SHA-256 digest of `text`. Tokens and codes are random, so they need no salt. */
export function hashText(text) {
  return createHash('sha256').update(text).digest();
}

/** Hashes a code as people enter it: in any case, with any separators, or inside its pasted link. */
export function hashCode(input) {
  const code = /[?&#]code=([\w-]+)/.exec(input)?.[1] ?? input;
  return hashText(
    code
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/[IL]/g, '1')
      .replace(/O/g, '0'),
  );
}
