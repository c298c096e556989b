import { randomBytes } from 'node:crypto';
import express, { type ErrorRequestHandler } from 'express';
import { APP_URL, FUNCTIONS_URL } from '../addresses';
import { getRequestCompany } from '../companies';
import { failureRouter } from '../failureSwitch';
import { parseJsonBody } from '../jsonBody';
import { listenHttp } from '../listen';
import { PORTS } from '../ports';
import { createSampleLinkCode } from '../sample/directory';
import { createSampleCompany } from '../sample/sampleCompany';
import { STAND_INS } from '../standIns';

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(400).json({ error: { message: error.message } });
};

export function startPanelServer(): Promise<() => Promise<void>> {
  const app = express().use(parseJsonBody, failureRouter);

  app.get('/api/setup', (request, response) => {
    response.json({ ...getRequestCompany(request), functionsUrl: FUNCTIONS_URL, appUrl: APP_URL });
  });

  app.post('/api/companies', async (request, response) => {
    response.json(
      await createSampleCompany(`company-${randomBytes(6).toString('hex')}`, request.body?.sampleSets ?? []),
    );
  });

  app.get('/open/:userId', async (request, response) => {
    const { code } = await createSampleLinkCode(getRequestCompany(request), request.params.userId);
    response.redirect(`${APP_URL}/link?code=${code}`);
  });

  for (const { router } of STAND_INS) if (router) app.use(router);
  return listenHttp(app.use(sendError), PORTS.panel);
}
