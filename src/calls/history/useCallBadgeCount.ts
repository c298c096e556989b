export function useCallBadgeCount(): number {
  return 0;
}
