import type { RequestHandler } from 'express';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { FailureSwitch } from '../failureSwitch';
import { getRawBody } from '../jsonBody';
import { pushToPage } from './pageEvents';
import { getWebsiteState } from './websiteState';

export const WEBHOOK_SECRET = `whsec_${Buffer.from('secret of the sample website').toString('base64')}`;
const MAX_EVENT_COUNT = 500;

const failureSwitch = new FailureSwitch('webhook', 'Website webhook');

const eventSchema = z.looseObject({
  type: z.string(),
  data: z.looseObject({ companyId: z.string(), chatId: z.string() }),
});

/** Calls no Function: the emulator may be running this very delivery in its only worker. */
export const receiveWebhook: RequestHandler = async (request, response) => {
  const headers = z.record(z.string(), z.string()).parse(request.headers);
  const event = eventSchema.parse(new Webhook(WEBHOOK_SECRET).verify(getRawBody(request), headers));
  const state = getWebsiteState(event.data.companyId);
  if (state.webhookFailureCount > 0 || !(await failureSwitch.waitUntilSettled())) {
    state.webhookFailureCount = Math.max(0, state.webhookFailureCount - 1);
    response.sendStatus(503);
    return;
  }

  const id = String(headers['webhook-id']);
  if (!state.webhookEvents.some((received) => received.id === id)) {
    state.webhookEvents = [...state.webhookEvents, { ...event, id }].slice(-MAX_EVENT_COUNT);
    pushToPage(event.data.companyId, event.data.chatId, event);
  }
  response.sendStatus(204);
};
