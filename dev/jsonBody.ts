import type { IncomingMessage } from 'node:http';
import express from 'express';

const rawBodies = new WeakMap<IncomingMessage, Buffer>();

export const parseJsonBody = express.json({ verify: (request, _response, rawBody) => rawBodies.set(request, rawBody) });

/** Returns the bytes that `parseJsonBody` read. A signature covers those, not the parsed value. */
export function getRawBody(request: IncomingMessage): Buffer {
  return rawBodies.get(request) ?? Buffer.alloc(0);
}
