import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INITIAL_FOLLOW_STATE, updateFollowState } from './followState';

const VIEWPORT_HEIGHT = 500;

function applyScrollEvents(...events) {
  return events
    .map((event) => ({ viewportHeight: VIEWPORT_HEIGHT, ...event }))
    .reduce(updateFollowState, INITIAL_FOLLOW_STATE);
}

test('content added below never stops the following', () => {
  const event = fc.record({ scrollDelta: fc.nat(2000), distanceToEnd: fc.nat(5000) });
  fc.assert(
    fc.property(fc.array(event), (events) => {
      expect(applyScrollEvents(...events)).toEqual(INITIAL_FOLLOW_STATE);
    }),
  );
});

test('small upward scrolls add up until they pass the threshold', () => {
  const events = [60, 120].map((distanceToEnd) => ({ scrollDelta: -60, distanceToEnd }));
  expect(applyScrollEvents(events[0])).toEqual({ scrollBackDistance: 60, isFollowing: true });
  expect(applyScrollEvents(...events)).toEqual({ scrollBackDistance: 120, isFollowing: false });
});

test('scrolling back to where the end was does not resume the following', () => {
  const state = applyScrollEvents({ scrollDelta: -400, distanceToEnd: 400 }, { scrollDelta: 400, distanceToEnd: 900 });
  expect(state.isFollowing).toBe(false);
});

test('reaching or bouncing past the end always resumes the following', () => {
  const event = fc.record({ scrollDelta: fc.integer({ min: -2000, max: 2000 }), distanceToEnd: fc.nat(5000) });
  fc.assert(
    fc.property(fc.array(event), event, fc.nat(100), (events, lastEvent, overscroll) => {
      expect(applyScrollEvents(...events, { ...lastEvent, distanceToEnd: -overscroll })).toEqual(INITIAL_FOLLOW_STATE);
    }),
  );
});
