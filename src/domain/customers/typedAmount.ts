import { escapeRegExp } from 'es-toolkit';
import type { Language } from '../fields';
import { amountSchema } from '../money';

type AmountError = 'required' | 'negative' | 'ambiguous' | 'tooPrecise' | 'tooLarge' | 'invalid';
type AmountResult = { amount: string; error?: never } | { amount?: never; error: AmountError };

const GROUP_SEPARATORS: Record<Language, string> = { tr: '.', en: ',', fr: ' ' };
const CURRENCY_SIGNS: Record<string, string[]> = { TRY: ['₺', 'TL'], EUR: ['€'], USD: ['$'], GBP: ['£'] };

/** The currencies that the proposal form offers. The panel may use any other. */
export const COMMON_CURRENCIES = Object.keys(CURRENCY_SIGNS);

const UNGROUPED_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/;
/** Groups of three digits with one kind of separator, then decimals after the other kind. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
/** `12.500` is twelve and a half in one language and twelve thousand five hundred in another. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function removeCurrencySign(text: string, currency: string): string {
  const signs = [currency, ...(CURRENCY_SIGNS[currency] ?? [])].map(escapeRegExp).join('|');
  return text.replace(new RegExp(`^(${signs})|(${signs})$`, 'i'), '').trim();
}

function buildAmount(integerPart: string, decimals = ''): AmountResult {
  const digits = integerPart.replace(/\D/g, '').replace(/^0+/, '');
  const amount = amountSchema.safeParse(`${digits || '0'}.${decimals || '0'}`).data;
  return amount ? { amount } : { error: 'tooLarge' };
}

/** Reads an amount of `currency` as people type it. A sign of another currency is refused rather than dropped. */
export function parseTypedAmount(typedText: string, language: Language, currency: string): AmountResult {
  const spacedText = typedText.normalize('NFKC').replace(/[\s'’]+/g, ' ');
  const text = removeCurrencySign(spacedText.trim(), currency);
  if (text === '') return { error: 'required' };
  if (/^[-−–]/.test(text)) return { error: 'negative' };

  const separator = SINGLE_GROUP_PATTERN.exec(text)?.[1];
  if (separator && separator !== GROUP_SEPARATORS[language]) return { error: 'ambiguous' };

  const match = UNGROUPED_PATTERN.exec(text) ?? GROUPED_PATTERN.exec(text);
  if (match) return buildAmount(match[1] ?? '', match.at(-1));
  return { error: /^[\d .,]*[.,]\d{3,}$/.test(text) ? 'tooPrecise' : 'invalid' };
}

/** Formats a stored amount for editing. `parseTypedAmount` reads the result back unchanged. */
export function formatTypedAmount(amount: string, language: Language): string {
  const [integerPart = '', decimals = '00'] = amount.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
  return decimals === '00' ? groupedPart : `${groupedPart}${language === 'en' ? '.' : ','}${decimals}`;
}
