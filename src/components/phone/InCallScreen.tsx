export function InCallScreen() {
  return null;
}
