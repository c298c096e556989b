import { Router, type Request, type Response } from 'express';
import { parseInput } from '@/domain/errors';
import { getRequestCompany } from '../companies';
import { callApi, sendApiRequest } from '../companyApi';
import { runBotTurn } from './bot';
import { getPicturePath, SAMPLE_PRODUCTS } from './catalog';
import { streamPageEvents } from './pageEvents';
import { getWebsiteState, websiteSettingsSchema } from './websiteState';

/** Passes a page's request to the same path of the site API, with the company's key. Returns the reply's body. */
async function forwardRequest(request: Request, response: Response, body: unknown = request.body) {
  const reply = await sendApiRequest(getRequestCompany(request), 'site', request.method, `/v1${request.url}`, body);
  const replyBody: { status?: string } = await reply.json();
  response.status(reply.status).json(replyBody);
  return replyBody;
}

async function forwardUnchanged(request: Request, response: Response): Promise<void> {
  await forwardRequest(request, response);
}

/** The sample website's back end, which holds the site key. */
export const websiteApi = Router()
  .get('/products', (_request, response) => {
    response.json(
      SAMPLE_PRODUCTS.map((product) => {
        const { name, price, page } = product;
        return { name, price, page, currency: 'TRY', imageUrl: getPicturePath(product) };
      }),
    );
  })
  .put('/leads/:id', async (request, response) => {
    await forwardRequest(request, response, { ...request.body, source: 'web_form' });
  })
  .put(['/chats/:id', '/chats/:id/messages/:messageId/vote'], forwardUnchanged)
  .post(['/chats/:id/handoff', '/chats/:id/uploads'], forwardUnchanged)
  .get('/chats/:id', forwardUnchanged)
  .get('/chats/:id/events', (request, response) => {
    streamPageEvents(getRequestCompany(request).companyId, request.params.id, response);
  })
  .put('/chats/:id/messages/:messageId', async (request, response) => {
    const { body, fileName, departmentId = 'sales', visitorName = '' } = request.body ?? {};
    const { status } = await forwardRequest(request, response, { sender: 'visitor', body, fileName });
    if (status !== 'bot') return;
    const turn = { chatId: request.params.id, departmentId, visitorName, text: body ?? '' };
    runBotTurn(getRequestCompany(request), turn).catch((error: Error) => console.error(`Chatbot: ${error.message}`));
  })
  .get('/chats/:id/messages/:messageId/file', async (request, response) => {
    const { url } = await callApi<{ url: string }>(getRequestCompany(request), 'site', 'GET', `/v1${request.path}`);
    response.redirect(url);
  })
  .get('/state', (request, response) => {
    response.json(getWebsiteState(getRequestCompany(request).companyId));
  })
  .patch('/settings', (request, response) => {
    const settings = parseInput(websiteSettingsSchema.partial(), request.body);
    Object.assign(getWebsiteState(getRequestCompany(request).companyId), settings);
    response.json(settings);
  });
