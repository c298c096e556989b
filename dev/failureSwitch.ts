import { EventEmitter, once } from 'node:events';
import type { RequestListener } from 'node:http';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '@/domain/errors';

const failureModeSchema = z.enum(['up', 'down', 'hanging']);
export type FailureMode = z.infer<typeof failureModeSchema>;

const switchesById = new Map<string, FailureSwitch>();

/** Makes a stand-in fail, for every company. Constructing one adds it to the dev panel. Emits `change`. */
export class FailureSwitch extends EventEmitter<{ change: [FailureMode] }> {
  mode: FailureMode = 'up';

  constructor(
    readonly id: string,
    readonly label: string,
  ) {
    super();
    // Each hanging request is a listener.
    this.setMaxListeners(0);
    switchesById.set(id, this);
  }

  setMode(mode: FailureMode): void {
    this.mode = mode;
    this.emit('change', mode);
  }

  /** Waits while the mode is `hanging`. Resolves to true when the stand-in is up, and to false when it is down. */
  async waitUntilSettled(): Promise<boolean> {
    while (this.mode === 'hanging') await once(this, 'change');
    return this.mode === 'up';
  }

  /** Wraps an HTTP handler: `down` resets each connection, and `hanging` holds each request. */
  guardHttp(handleRequest: RequestListener): RequestListener {
    return async (request, response) => {
      if (await this.waitUntilSettled()) handleRequest(request, response);
      else request.socket.destroy();
    };
  }
}

export const failureRouter = Router()
  .get('/api/failures', (_request, response) => {
    response.json([...switchesById.values()].map(({ id, label, mode }) => ({ id, label, mode })));
  })
  .put('/api/failures/:id', (request, response) => {
    const { mode } = parseInput(z.object({ mode: failureModeSchema }), request.body);
    const failureSwitch = switchesById.get(request.params.id);
    if (!failureSwitch) throw new Error(`id: no failure switch is named ${request.params.id}`);
    failureSwitch.setMode(mode);
    response.json({ mode });
  });
