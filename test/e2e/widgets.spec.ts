import { expect, getButton, test, VIEWPORTS } from '@test/support/browserTest';

const readWidgets = (page) => page.evaluate(() => window.widgetContent);
const followWidgetLink = (page, url: string) => page.goto(url.replace('ahize://', '/'));

function createLead(company, id: string, departmentId: string) {
  return company.callApi('site', 'PUT', `/v1/leads/${id}`, {
    departmentId,
    source: 'web_form',
    name: `Lead ${id}`,
    email: `${id}@customer.example`,
    message: 'Hello',
  });
}

test('the Leads widget counts the new leads of my departments, lists the latest three and opens one', async ({
  company,
  openApp,
}) => {
  const page = await openApp('burak');
  for (const [id, departmentId] of Object.entries({ a: 'sales', b: 'support', c: 'sales', d: 'support' }))
    await createLead(company, id, departmentId);

  await expect
    .poll(() => readWidgets(page))
    .toMatchObject({ Leads: { countText: '4', leads: [{ name: 'Lead d' }, { name: 'Lead c' }, { name: 'Lead b' }] } });

  await followWidgetLink(page, (await readWidgets(page)).Leads.leads[0].url);
  await expect(page.getByRole('heading', { name: 'Lead d' })).toBeVisible();
});

test('leaving a department removes its leads from the widget', async ({ company, openApp }) => {
  await createLead(company, 'a', 'sales');
  const page = await openApp('burak');
  await expect.poll(() => readWidgets(page)).toMatchObject({ Leads: { countText: '1' } });

  await company.putUser('burak', { departmentIds: ['support'] });

  await expect.poll(() => readWidgets(page)).toMatchObject({ Leads: { countText: '0', leads: [] } });
});

for (const device of ['phone', 'tablet']) {
  test(`a quick dial link opens the teammate on a ${device} and places no call`, async ({ company, openApp }) => {
    const page = await openApp('deniz', { viewport: VIEWPORTS[device] });
    await company.getRef('users/deniz').update({ favoriteIds: ['emre'] });
    await expect
      .poll(() => readWidgets(page))
      .toMatchObject({ QuickDial: { members: [{ firstName: 'Emre', status: { text: 'Offline' } }] } });

    await followWidgetLink(page, (await readWidgets(page)).QuickDial.members[0].url);

    await expect(getButton(page, 'Call Emre Koç')).toBeVisible();
    await expect.poll(async () => (await company.readDocument('extensions/deniz')).status).toBe('registered');
    expect(await company.readCollection('calls')).toEqual([]);
  });
}

test.describe('with traffic', () => {
  test.use({ sampleSets: 'traffic' });

  test('the widgets use my language, and are cleared when the phone is unlinked', async ({ company, openApp }) => {
    const page = await openApp('deniz', { language: 'fr' });
    await expect
      .poll(() => readWidgets(page))
      .toMatchObject({ Visitors: { title: 'Visiteurs du site', countText: expect.stringMatching(/^\d+$/) } });

    await company.callApi('panel', 'POST', '/v1/extensions/deniz/unlink');

    await expect
      .poll(() => readWidgets(page))
      .toMatchObject({ Visitors: { countText: '', notice: 'Ouvrez Ahize pour associer ce téléphone.' } });
  });
});
