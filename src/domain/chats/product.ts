import { z } from 'zod';
import { httpUrlSchema, makeNullable, nameSchema } from '../fields';
import { amountSchema, currencySchema } from '../money';
import type { SearchFields } from '../search';

/** The fields that the web panel sends. A message stores a copy, so a later price change does not alter it. */
export const productCardSchema = z.object({
  name: nameSchema,
  price: amountSchema,
  currency: currencySchema,
  imageUrl: makeNullable(httpUrlSchema),
  url: httpUrlSchema,
});
export type ProductCard = z.infer<typeof productCardSchema>;

export const productSchema = productCardSchema.extend({ id: z.string() });
export type Product = z.infer<typeof productSchema>;

export function getProductSearchFields(product: Pick<Product, 'name'>): SearchFields {
  return { texts: [product.name] };
}
