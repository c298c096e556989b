import { EventEmitter } from 'node:events';
import type { Response } from 'express';

const emitter = new EventEmitter();

export function pushToPage(companyId: string, chatId: string, event: { type: string }): void {
  emitter.emit(`${companyId}/${chatId}`, event);
}

/** Streams the chat's events to a page as server-sent events, until the page closes the connection. */
export function streamPageEvents(companyId: string, chatId: string, response: Response): void {
  const channel = `${companyId}/${chatId}`;
  const sendEvent = (event: object) => response.write(`data: ${JSON.stringify(event)}\n\n`);
  response.writeHead(200, { 'content-type': 'text/event-stream', 'cache-control': 'no-store' }).flushHeaders();
  emitter.on(channel, sendEvent);
  response.on('close', () => emitter.off(channel, sendEvent));
}
