import { expect, test } from 'vitest';
import { translate } from '@/i18n/i18n';
import { createPollFormSchema } from './pollForm';

function parseForm(question, ...optionTexts) {
  return createPollFormSchema(translate).safeParse({ question, options: optionTexts.map((text) => ({ text })) });
}

const listErrors = (result) => result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

test('pasted whitespace is collapsed and spare empty options are dropped', () => {
  expect(parseForm(' Which\nfinish? ', '', 'Graphite ', ' ', 'Ocean\tblue').data).toEqual({
    question: 'Which finish?',
    options: ['Graphite', 'Ocean blue'],
  });
});

test('a missing question and a missing second option are each reported on their field', () => {
  expect(listErrors(parseForm(' ', 'Sand', '', ''))).toEqual([
    'question: Enter a question.',
    'options.1.text: A poll needs at least two options.',
  ]);
});

test('a repeated option is reported on the repetition', () => {
  expect(listErrors(parseForm('Which?', 'Sand', 'Oak', 'sand '))).toEqual([
    'options.2.text: This option is already in the poll.',
  ]);
});

test('options that differ only in their spacing count as repeated', () => {
  expect(listErrors(parseForm('Which?', 'Ocean blue', 'Ocean  blue'))).toEqual([
    'options.1.text: This option is already in the poll.',
  ]);
});

test('an option over the limit is refused with its length', () => {
  expect(listErrors(parseForm('Which?', 'Sand', 'x'.repeat(101)))).toEqual([
    'options.1.text: Too long: 101 of 100 characters.',
  ]);
});
