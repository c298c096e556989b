import { expect, test } from 'vitest';
import { composeAlert } from './alertContent';

const LEAD = { kind: 'lead_new', subjectPath: 'leads/a', name: 'İpek Işık', preview: 'Twelve\ndesks' } as const;

test.each([
  ['en', 'New lead · İpek Işık'],
  ['tr', 'Yeni aday · İpek Işık'],
  ['fr', 'Nouveau prospect · İpek Işık'],
])('an alert is worded in %s', (language, title) => {
  expect(composeAlert(LEAD, language)).toEqual({ subjectPath: 'leads/a', type: 'leads', title, body: 'Twelve desks' });
});

test.each([
  ['+905551112233', 'Missed call · +90 555 111 22 33'],
  ['', 'Missed call · Unknown caller'],
])('a missed call from %j is titled %j', (name, title) => {
  expect(composeAlert({ kind: 'call_missed', subjectPath: 'calls/a', name, preview: '' }, 'en').title).toBe(title);
});

test('a name that looks like a translation placeholder stays text', () => {
  const name = '{{count}} $t(common.you) $&';
  expect(composeAlert({ ...LEAD, name }, 'en').title).toBe(`New lead · ${name}`);
});
