import Big from 'big.js';
import { z } from 'zod';

/** A non-negative decimal string, normalized to two decimals: `1250.5` becomes `1250.50`. */
export const amountSchema = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,2})?$/, 'must be a non-negative decimal string, such as "1250.50"')
  .transform((amount) => new Big(amount).toFixed(2));

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as TRY');
