import type { ViewStyle } from 'react-native';
import { RADIUS } from '@/theme/metrics';

export interface BubblePlacement {
  /** Outgoing messages are at the right. */
  isOutgoing: boolean;
  startsGroup: boolean;
}

/** The corners on the author's side are tight, except for the top one of a group. */
export function getBubbleShape({ isOutgoing, startsGroup }: BubblePlacement): ViewStyle {
  const topRadius = startsGroup ? RADIUS.lg : RADIUS.sm;
  const authorSide: ViewStyle = isOutgoing
    ? { alignSelf: 'flex-end', borderTopRightRadius: topRadius, borderBottomRightRadius: RADIUS.sm }
    : { alignSelf: 'flex-start', borderTopLeftRadius: topRadius, borderBottomLeftRadius: RADIUS.sm };
  return { borderRadius: RADIUS.lg, ...authorSide };
}
