import { expect, test } from 'vitest';
import { isSufficientCandidate } from './iceGathering';

const STUN = { urls: 'stun:pbx.example' };
const TURN = { urls: ['stun:pbx.example', 'turns:pbx.example'] };

const buildCandidate = (type: string) => `candidate:1 1 udp 2122260223 192.0.2.1 50000 typ ${type} generation 0`;

test('without ICE servers the first host candidate is sufficient', () => {
  expect(isSufficientCandidate(buildCandidate('host'), [])).toBe(true);
});

test('with a STUN server only a reflexive candidate is sufficient', () => {
  expect(isSufficientCandidate(buildCandidate('host'), [STUN])).toBe(false);
  expect(isSufficientCandidate(buildCandidate('srflx'), [STUN])).toBe(true);
});

test('with a TURN server only a relay candidate is sufficient', () => {
  expect(isSufficientCandidate(buildCandidate('srflx'), [STUN, TURN])).toBe(false);
  expect(isSufficientCandidate(buildCandidate('relay'), [STUN, TURN])).toBe(true);
});
