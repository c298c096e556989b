import express, { type ErrorRequestHandler } from 'express';
import { failureRouter } from '../failureSwitch';
import { parseJsonBody } from '../jsonBody';
import { listenHttp } from '../listen';
import { PORTS } from '../ports';
import { STAND_INS } from '../standIns';
import { assetRouter } from './assetRoutes';
import { panelRouter } from './panelRoutes';

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(400).json({ error: { message: error.message } });
};

export function startPanelServer(): Promise<() => Promise<void>> {
  const app = express().use(parseJsonBody, panelRouter, failureRouter);
  for (const { router } of STAND_INS) if (router) app.use(router);
  app.use('/assets', assetRouter).use(express.static('dev/panel/page'), sendError);
  return listenHttp(app, PORTS.panel);
}
