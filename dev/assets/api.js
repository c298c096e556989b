/** Returns `path` with this page's `companyId`, which selects another company than the sample one. */
export function buildUrl(path) {
  const url = new URL(path, location.href);
  const companyId = new URLSearchParams(location.search).get('companyId');
  if (companyId) url.searchParams.set('companyId', companyId);
  return url.href;
}

export async function requestJson(method, path, body) {
  const init = { method, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(buildUrl(path), init).catch(() => {
    throw new Error('The dev server is not answering. Is npm run dev still running?');
  });
  const reply = await response.json();
  if (!response.ok) throw Object.assign(new Error(reply.error.message), { status: response.status });
  return reply;
}
