import { PANEL_URL } from '@dev/addresses';

const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

/** Opens a page of the dev server, such as `/` or `/website/`, for `company`. */
export async function openDevPage(openDevice, company, path: string, contextOptions = {}) {
  const page = await openDevice({ viewport: DESKTOP_VIEWPORT, ...contextOptions });
  await page.goto(`${PANEL_URL}${path}?companyId=${company.companyId}`);
  return page;
}
