import { expect, test } from 'vitest';
import { getFailureOutcome } from './outcome';

test.each([
  [{ sipStatus: 486 }, 'busy'],
  [{ sipStatus: 603 }, 'busy'],
  [{ sipStatus: 480 }, 'unreachable'],
  [{ sipStatus: 503 }, 'unreachable'],
  [{ sipStatus: 404 }, 'not_found'],
  [{ sipStatus: 408 }, 'no_answer'],
  [{ sipStatus: 487 }, 'cancelled'],
  [{ cause: 17 }, 'busy'],
  [{ cause: 20 }, 'unreachable'],
  [{ cause: 1 }, 'not_found'],
  [{ cause: 19 }, 'no_answer'],
  [{ cause: 16 }, 'cancelled'],
  [{ sipStatus: 480, cause: 19 }, 'no_answer'],
  [{ sipStatus: 486, cause: 16 }, 'busy'],
  [{}, 'cancelled'],
])('%j means %s', (endCause, expected) => {
  expect(getFailureOutcome(endCause)).toBe(expected);
});
