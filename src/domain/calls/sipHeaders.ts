/** The id of the call's document. The PBX sets it on the INVITE to a phone, and a phone on the INVITE that it sends. */
export const CALL_ID_HEADER = 'X-Call-Id';

/** Optional, on the INVITE to a phone: the id of the call's department. */
export const DEPARTMENT_ID_HEADER = 'X-Department-Id';

/** Present on the INVITE to a phone, or on the 200 response to a phone's INVITE, when the PBX records the call. */
export const RECORDING_HEADER = 'X-Recording';

const MAX_DISPLAY_NAME_LENGTH = 64;

/** Returns `name` in a form that a PBX can put between the quotes of a SIP header without escaping it. */
export function toSipDisplayName(name: string): string {
  const singleLine = name.replace(/"/g, "'").replace(/[\p{Cc}\p{Cs}\s\\<>]+/gu, ' ');
  return Array.from(singleLine.trim()).slice(0, MAX_DISPLAY_NAME_LENGTH).join('').trimEnd();
}
