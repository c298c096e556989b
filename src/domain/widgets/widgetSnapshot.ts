import { z } from 'zod';
import { leadSchema } from '../leads/lead';

export const WIDGET_SNAPSHOTS_PATH = 'widgetSnapshots';

export const widgetLeadSchema = leadSchema.pick({ id: true, name: true, source: true, createdAt: true });

/** `widgetSnapshots/{departmentId}`. One document serves all of a department's phones. */
export const widgetSnapshotSchema = z.object({
  id: z.string(),
  newLeadCount: z.int(),
  latestLeads: z.array(widgetLeadSchema),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
