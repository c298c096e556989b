import { z } from 'zod';
import { defineAction } from '../action';
import { idSchema } from '../fields';

export const reassignCustomerAction = defineAction({
  name: 'reassignCustomer',
  input: z.object({ customerId: idSchema, ownerId: idSchema }),
  output: z.null(),
});

/** Updates a customer's search fields, count and proposal totals now, rather than at the next sweep. */
export const reconcileCustomerAction = defineAction({
  name: 'reconcileCustomer',
  input: z.object({ customerId: idSchema }),
  output: z.null(),
});
