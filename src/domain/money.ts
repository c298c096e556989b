import Big from 'big.js';
import { z } from 'zod';

const AMOUNT_ERROR = 'must be a non-negative amount with at most two decimals, such as "1250.50"';

/** Reads `"1250.5"` and the JSON number `1250.5` as `"1250.50"`. A third decimal is refused, never rounded. */
export const amountSchema = z
  .union([z.string(), z.number().transform(String)], AMOUNT_ERROR)
  .pipe(z.string().regex(/^\d{1,12}(\.\d{1,2})?$/, AMOUNT_ERROR))
  .transform((amount) => new Big(amount).toFixed(2));

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as TRY');
