import express, { Router } from 'express';
import { HOST } from '../addresses';
import { PORTS } from '../ports';
import type { StandIn } from '../standIn';
import { drawPicture, getPicturePath, SAMPLE_PRODUCTS } from './catalog';
import { receiveWebhook, WEBHOOK_SECRET } from './webhookReceiver';
import { websiteApi } from './websiteApi';

const WEBHOOK_PATH = '/website/webhook';

const router = Router()
  .post(WEBHOOK_PATH, receiveWebhook)
  .use('/api/website', websiteApi)
  .use('/website', express.static('dev/website/page'));

for (const product of SAMPLE_PRODUCTS) {
  router.get(getPicturePath(product), (_request, response) => {
    response.type('svg').send(drawPicture(product));
  });
}

export const websiteStandIn: StandIn = {
  functionSettings: { WEBHOOK_URL: `http://${HOST}:${PORTS.panel}${WEBHOOK_PATH}` },
  functionSecrets: { WEBHOOK_SECRET },
  router,
};
