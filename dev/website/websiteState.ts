import { memoize } from 'es-toolkit';
import { z } from 'zod';

export const websiteSettingsSchema = z.object({
  botDelayMs: z.int().min(0).max(60_000),
  /** How many of the next webhook deliveries get status 503. */
  webhookFailureCount: z.int().min(0),
});

interface WebsiteState extends z.infer<typeof websiteSettingsSchema> {
  refusedBotMessageCount: number;
  /** The latest verified webhook events, oldest first. */
  webhookEvents: { id: string; type: string }[];
}

export const getWebsiteState = memoize((_companyId: string): WebsiteState => ({
  botDelayMs: 900,
  webhookFailureCount: 0,
  refusedBotMessageCount: 0,
  webhookEvents: [],
}));
