import { useLeadCount } from './useLeadCounts';

export function useLeadBadgeCount(): number {
  return useLeadCount('new') ?? 0;
}
