import { expect, test } from 'vitest';
import { buildPollContent, buildTextContent } from './writes';

test('a new poll has zero votes on each option', () => {
  expect(buildPollContent({ question: 'Finish?', options: ['A', 'B', 'C'] }).poll.votes).toEqual([0, 0, 0]);
});

test('a pasted poll option becomes one line', () => {
  expect(buildPollContent({ question: 'Finish?', options: [' Ocean\nblue ', 'Sand'] }).poll.options[0]).toBe(
    'Ocean blue',
  );
});

test.each([[['A']], [[...'ABCDEFG']], [['A', ' ']]])('a poll with the options %j is refused', (options) => {
  expect(() => buildPollContent({ question: 'Finish?', options })).toThrow();
});

test('a text keeps its inner line breaks', () => {
  expect(buildTextContent(' First\n\nSecond\n').body).toBe('First\n\nSecond');
});
