import { range } from 'es-toolkit';
import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  openTab,
  test,
  waitUntilStored,
} from '@test/support/browserTest';
import { hoverRailLetter, putCustomer } from '@test/support/customers';
import { refuseReads } from '@test/support/refuseReads';

const importNames = (company, names: string[]) =>
  company.callApi('panel', 'POST', '/v1/customers/batch', {
    customers: names.map((name, index) => ({ id: `row${index}`, name, email: 'info@site.example' })),
  });

const listNumberedNames = (prefix: string, rowCount: number) =>
  range(rowCount).map((index) => `${prefix} ${100 + index}`);

async function openDirectory(openApp) {
  const page = await openApp('deniz');
  await openTab(page, 'Customers');
  return page;
}

/** The list recycles its rows, so their order in the page is not their order on screen. */
function readRowNames(page) {
  return getButton(page, /info@site\.example/).evaluateAll((rows) =>
    rows
      .toSorted((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.ariaLabel.split(',')[0]),
  );
}

test('an import fills the empty directory in Turkish order', async ({ company, openApp }) => {
  const page = await openDirectory(openApp);
  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
  await importNames(company, ['Ömer', 'İpek', 'Çelik', 'Oya', 'Işık', 'Can']);
  await expect.poll(() => readRowNames(page)).toEqual(['Can', 'Çelik', 'Işık', 'İpek', 'Oya', 'Ömer']);
  await expect(getVisibleText(page, '6 customers')).toBeVisible();
});

test('scrolling reaches customers beyond the first page', async ({ company, openApp }) => {
  await importNames(company, listNumberedNames('Ali', 60));
  const page = await openDirectory(openApp);
  await getButton(page, /^Ali 100/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /^Ali 159/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('the rail jumps past customers that are not loaded, and the list leads back', async ({ company, openApp }) => {
  await importNames(company, [...listNumberedNames('Ali', 60), 'Oya', 'Ömer', 'Zeynep']);
  const page = await openDirectory(openApp);
  await hoverRailLetter(page, 'Ö');
  await page.mouse.down();
  await page.mouse.up();
  await expect.poll(() => readRowNames(page)).toEqual(['Ömer', 'Zeynep']);
  await getButton(page, 'Show from O').click();
  await expect.poll(() => readRowNames(page)).toEqual(['Oya', 'Ömer', 'Zeynep']);
});

test('a letter header opens the alphabet, which scrolls to a loaded letter', async ({ company, openApp }) => {
  await importNames(company, [...listNumberedNames('Ali', 20), ...listNumberedNames('Şule', 15)]);
  const page = await openDirectory(openApp);
  await getButton(page, 'A, Jump to a letter').click();
  await getButton(page, 'Ş').click();
  await expect(getButton(page, /^Şule 100/)).toBeInViewport();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Ş');
});

test('search finds customers beyond the loaded page as people type them', async ({ company, openApp }) => {
  await importNames(company, [...listNumberedNames('Ali Zengin', 60), 'Ali Zorlu', 'İpek Işık', 'Éloïse Lecœur']);
  await putCustomer(company, { email: 'ademir@law.example' });
  const page = await openDirectory(openApp);
  for (const [searchText, expectedName] of [
    ['ipek', 'İpek Işık'],
    ['0555 111', 'Ayşe Demir'],
    ['eloise', 'Éloïse Lecœur'],
    ['2233', 'Ayşe Demir'],
    ['ISIK', 'İpek Işık'],
    ['hukuk', 'Ayşe Demir'],
    ['lecoeur', 'Éloïse Lecœur'],
    ['ademir@law', 'Ayşe Demir'],
    ['ali zo', 'Ali Zorlu'],
  ]) {
    await page.getByRole('searchbox').fill(searchText);
    await expect(getButton(page, /site\.example|Hukuk/)).toHaveText([new RegExp(expectedName)]);
  }
});

test('an offline cold start lists and searches the cached customers', async ({ company, openApp }) => {
  await importNames(company, ['İpek Işık', 'Oya']);
  const page = await openDirectory(openApp);
  await waitUntilStored(page, 'İpek Işık');
  await disconnectServer(page);
  await page.reload();
  await expect(getVisibleText(page, /Changes send when you reconnect/)).toBeVisible();
  expect(await readRowNames(page)).toEqual(['İpek Işık', 'Oya']);

  await page.getByRole('searchbox').fill('isik');
  await expect.poll(() => readRowNames(page)).toEqual(['İpek Işık']);
  await page.getByRole('searchbox').fill('zeynep');
  await expect(page.getByText('Only the customers saved on this phone were searched')).toBeVisible();
});

test('a directory that failed to load recovers on Retry', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openApp('deniz');
  const allowReads = await refuseReads(page, 'customers');
  await openTab(page, 'Customers');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();
  await allowReads();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^Ayşe Demir/)).toBeVisible();
});
