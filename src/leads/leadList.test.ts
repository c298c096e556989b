import fc from 'fast-check';
import { expect, test } from 'vitest';
import { leadSourceSchema, leadStatusSchema } from '@/domain/leads/lead';
import { arrangeLeads, NO_LEAD_FILTER } from './leadList';

const NOW = 100;
const timeArbitrary = fc.integer({ min: 0, max: 2 * NOW });
const statusArbitrary = fc.constantFrom(...leadStatusSchema.options);
const sourceArbitrary = fc.constantFrom(...leadSourceSchema.options);
const leadsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    status: statusArbitrary,
    source: sourceArbitrary,
    createdAt: timeArbitrary,
    followUpAt: fc.option(timeArbitrary),
  }),
  { selector: (lead) => lead.id, maxLength: 30 },
);
const listIds = (leads) => leads.map((lead) => lead.id);

test('the longest overdue lead comes first, and a future follow-up changes nothing', () => {
  const leads = [
    { id: 'future', createdAt: 2, followUpAt: NOW + 1 },
    { id: 'newest', createdAt: 9, followUpAt: null },
    { id: 'due', createdAt: 3, followUpAt: NOW },
    { id: 'longOverdue', createdAt: 1, followUpAt: 5 },
  ];
  expect(listIds(arrangeLeads(leads, NO_LEAD_FILTER, NOW))).toEqual(['longOverdue', 'due', 'newest', 'future']);
});

test('every matching lead is listed once, however many queries returned it', () => {
  fc.assert(
    fc.property(leadsArbitrary, statusArbitrary, sourceArbitrary, (leads, status, source) => {
      const expected = leads.filter((lead) => lead.status === status && lead.source === source);
      expect(listIds(arrangeLeads([...leads, ...leads], { status, source }, NOW)).sort()).toEqual(
        listIds(expected).sort(),
      );
    }),
  );
});
