import { PANEL_URL } from '@dev/addresses';

const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

/** Opens a page of the dev server, such as `/` or `/website/`, for `company`. */
export async function openDevPage(openDevice, company, path: string, contextOptions = {}) {
  const page = await openDevice({ viewport: DESKTOP_VIEWPORT, ...contextOptions });
  await page.goto(`${PANEL_URL}${path}?companyId=${company.companyId}`);
  return page;
}

export async function sendVisitorText(website, text: string) {
  await website.getByRole('textbox', { name: 'Message' }).fill(text);
  await website.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachVisitorFile(website, file: { name: string; mimeType: string; buffer: Buffer }) {
  const fileChooser = website.waitForEvent('filechooser');
  await website.getByRole('button', { name: 'Attach a file' }).click();
  await (await fileChooser).setFiles(file);
}
