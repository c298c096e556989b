import { buildWidgetContent } from '@/widgets/widgetContent';

const NOW = new Date(2027, 0, 5, 14, 32).getTime();

export const buildLinkedWidgetContent = () =>
  buildWidgetContent({
    favorites: [{ id: 'emre', name: 'Emre Kaya', extensionNumber: '102', isOnline: false, availability: 'available' }],
    snapshots: [
      { newLeadCount: 4, latestLeads: [{ id: 'lea', name: 'Léa Fontaine', source: 'web_form', createdAt: NOW }] },
    ],
    traffic: { liveVisitors: 38, isStale: false, measuredAt: NOW },
    now: NOW,
  });

/** Returns every value of a property named `key`, at any depth of `tree`. */
export function collectValues(tree: unknown, key: string): unknown[] {
  if (typeof tree !== 'object' || tree === null) return [];
  return Object.entries(tree).flatMap(([name, value]) => (name === key ? [value] : collectValues(value, key)));
}
