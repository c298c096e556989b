import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountSchema } from '../money';
import { formatTypedAmount, parseTypedAmount } from './typedAmount';

const anyLanguage = fc.constantFrom('tr', 'en', 'fr');
const anyAmount = fc.stringMatching(/^(0|[1-9]\d{0,11})\.\d{2}$/);

test.each([
  ['tr', '1.250,50', '1250.50'],
  ['tr', '12.500', '12500.00'],
  ['tr', '12.5', '12.50'],
  ['tr', '₺ 1.250', '1250.00'],
  ['tr', '1.250 tl', '1250.00'],
  ['tr', '1,250.50', '1250.50'],
  ['fr', '1 250,50', '1250.50'],
  ['fr', '1\u202f250,5', '1250.50'],
  ['fr', '1’250.50', '1250.50'],
  ['fr', ',5', '0.50'],
  ['en', '12,500', '12500.00'],
  ['en', '1.250.000', '1250000.00'],
  ['en', ' 0 ', '0.00'],
])('in %s, "%s" is %s', (language, text, amount) => {
  expect(parseTypedAmount(text, language, 'TRY')).toEqual({ amount });
});

test.each([
  ['en', '12.500', 'ambiguous'],
  ['tr', '12,500', 'ambiguous'],
  ['fr', '12.500', 'ambiguous'],
  ['fr', '12,500', 'ambiguous'],
  ['en', ' ', 'required'],
  ['en', '-5', 'negative'],
  ['en', '1250.505', 'tooPrecise'],
  ['tr', '0.500', 'tooPrecise'],
  ['en', '1234567890123', 'tooLarge'],
  ['en', '1,25,0', 'invalid'],
  ['en', '1e5', 'invalid'],
  ['en', '€50', 'invalid'],
])('in %s, "%s" in lira is refused as %s', (language, text, error) => {
  expect(parseTypedAmount(text, language, 'TRY')).toEqual({ error });
});

test('an amount that is reopened and saved is unchanged', () => {
  fc.assert(
    fc.property(anyAmount, anyLanguage, (amount, language) => {
      expect(parseTypedAmount(formatTypedAmount(amount, language), language, 'TRY')).toEqual({ amount });
    }),
  );
});

test('an amount pasted from any of the locales is read exactly', () => {
  fc.assert(
    fc.property(anyAmount, anyLanguage, anyLanguage, (amount, sourceLanguage, language) => {
      const text = new Intl.NumberFormat(sourceLanguage, { style: 'currency', currency: 'EUR' }).format(amount);
      expect(parseTypedAmount(text, language, 'EUR')).toEqual({ amount });
    }),
  );
});

test('any text gives a storable amount or an error', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[\d., -]{0,20}$/)), anyLanguage, (text, language) => {
      const { amount, error } = parseTypedAmount(text, language, 'TRY');
      return error !== undefined || amountSchema.parse(amount) === amount;
    }),
  );
});
