/** Crockford's base 32, which omits I, L, O and U. 32 characters carry 160 bits. */
export const LINK_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LINK_CODE_LENGTH = 32;
export const LINK_CODE_TTL_MS = 10 * 60_000;

export function buildLinkUrl(code: string): string {
  return `ahize://link?code=${code}`;
}

/** Extracts the code from a link URL or typed text. Ignores case, spaces and dashes, and reads I, L and O as digits. */
export function normalizeLinkCode(text: string): string {
  const code = /\blink\/?\?(?:[^#\s]*&)?code=([^&#\s]*)/i.exec(text)?.[1] ?? text;
  return code
    .replace(/[\s\u200b-\u2015-]/g, '')
    .toUpperCase()
    .replace(/[IİL]/g, '1')
    .replace(/O/g, '0');
}

/** Returns the normalized code in `text`, or null when `text` does not have the form of a link code. */
export function parseLinkCode(text: string): string | null {
  const code = normalizeLinkCode(text);
  return code.length === LINK_CODE_LENGTH && /^[0-9A-Z]+$/.test(code) ? code : null;
}
