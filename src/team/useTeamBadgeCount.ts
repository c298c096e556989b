export function useTeamBadgeCount(): number {
  return 0;
}
