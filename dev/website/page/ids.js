/** `crypto.randomUUID` is missing when the page is opened over HTTP from another device. */
export function createId() {
  return Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
