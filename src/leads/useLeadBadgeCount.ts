export function useLeadBadgeCount(): number {
  return 0;
}
