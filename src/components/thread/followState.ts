import { clamp } from 'es-toolkit';

/** The thread follows new messages until the user has scrolled up by this fraction of its height. */
const FOLLOW_THRESHOLD = 0.2;

export interface FollowState {
  /** How far the user has scrolled up from the end. While following, content added below does not count. */
  scrollBackDistance: number;
  isFollowing: boolean;
}

interface ScrollMeasurement {
  /** How far the viewport has moved down the messages since the previous scroll event. Negative when it moved up. */
  scrollDelta: number;
  distanceToEnd: number;
  viewportHeight: number;
}

export const INITIAL_FOLLOW_STATE: FollowState = { scrollBackDistance: 0, isFollowing: true };

export function updateFollowState(previous: FollowState, measurement: ScrollMeasurement): FollowState {
  const { scrollDelta, viewportHeight } = measurement;
  // An iOS list bounces past its end.
  const distanceToEnd = Math.max(measurement.distanceToEnd, 0);
  const scrollBackDistance = previous.isFollowing
    ? clamp(previous.scrollBackDistance - scrollDelta, 0, distanceToEnd)
    : distanceToEnd;
  return { scrollBackDistance, isFollowing: scrollBackDistance <= viewportHeight * FOLLOW_THRESHOLD };
}
