import { z } from 'zod';
import { timestampSchema } from '../fields';

const MAX_TOP_PAGE_COUNT = 100;

/** A calendar date in the company's time zone. Dates in this form sort as text. */
export const trafficDateSchema = z.iso.date('must be a date in the form YYYY-MM-DD');

const countSchema = z.int().min(0).max(1e12);
const topPageSchema = z.object({ path: z.string().trim().min(1).max(2000), views: countSchema });
export type TopPage = z.infer<typeof topPageSchema>;

export const trafficInputSchema = z.object({
  visitors: countSchema,
  pageViews: countSchema,
  topPages: z.array(topPageSchema).max(MAX_TOP_PAGE_COUNT),
  liveVisitors: countSchema,
});

export const trafficSnapshotSchema = trafficInputSchema.extend({
  id: z.string(),
  date: trafficDateSchema,
  updatedAt: timestampSchema,
});
export type TrafficSnapshot = z.infer<typeof trafficSnapshotSchema>;
