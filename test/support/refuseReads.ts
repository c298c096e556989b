import type { Page } from '@playwright/test';

const LISTEN_URL_PATTERN = /\/google\.firestore\.v1\.Firestore\/Listen\/channel/;

/**
 * Makes the page's new listeners on `collectionId` fail with `permission-denied`, by renaming the collection in their
 * requests to one that no rule matches. Returns the function that ends the failure.
 */
export async function refuseReads(page: Page, collectionId: string) {
  const namePattern = new RegExp(`(?<=%22|%2F)${collectionId}(?=%22|%2F)`, 'g');
  await page.route(LISTEN_URL_PATTERN, (route) =>
    route.fallback({ postData: route.request().postData()?.replace(namePattern, 'refused') }),
  );
  return () => page.unroute(LISTEN_URL_PATTERN);
}

/** Leaves the page's new listeners unanswered, while its open ones keep the app online. */
export function holdReads(page: Page) {
  return page.route(LISTEN_URL_PATTERN, (route) => route.request().method() === 'POST' || route.fallback());
}
