import { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import { parseInput } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { getRequestCompany } from '../companies';
import { receiveOutsideCall } from './dialPlan';
import type { PbxCall } from './pbxCall';
import { FAILING_NUMBERS, simulatedLineSchema, toneSchema } from './simulatedLine';
import { connectTeammate, disconnectTeammate, listTeammates } from './teammates';
import { getTenant, type Tenant } from './tenant';

const outsideCallSchema = z.object({ from: z.string().default(''), to: z.string(), toneHz: toneSchema.optional() });

function getRequestTenant(request: Pick<Request, 'query'>): Tenant {
  return getTenant(getRequestCompany(request));
}

function requireCall(tenant: Tenant, callId: string): PbxCall {
  const call = tenant.callsById.get(callId);
  if (!call) throw new Error(`callId: ${callId} does not exist`);
  return call;
}

function describeCall(tenant: Tenant, { details, state, rungExtensions, parties }: PbxCall) {
  return {
    ...details,
    state,
    rungExtensions,
    connectedExtensions: [...parties].flatMap(({ extension }) => extension ?? []),
    isOnHold: [...parties].some(({ isOnHold }) => isOnHold),
    heard: tenant.outsidePartiesByCallId.get(details.callId)?.describeHeard() ?? null,
  };
}

function describePbx(tenant: Tenant) {
  const teammates = listTeammates(tenant).map(({ extension, line, party }) => [
    extension.userId,
    { ...line, heard: party?.describeHeard() ?? null },
  ]);
  return {
    registeredExtensions: [...tenant.sockets.values()].filter((extension) => extension !== null),
    teammates: Object.fromEntries(teammates),
    failingNumbers: Object.fromEntries(FAILING_NUMBERS),
  };
}

/** Returns a handler that applies `change` to the request's company and replies with the state of its PBX. */
function handlePbxChange<Params>(
  change: (tenant: Tenant, request: Request<Params>) => unknown,
): RequestHandler<Params> {
  return async (request, response) => {
    const tenant = getRequestTenant(request);
    await change(tenant, request);
    response.json(describePbx(tenant));
  };
}

export const pbxRouter = Router()
  .post('/api/calls', async (request, response) => {
    const tenant = getRequestTenant(request);
    response.json(describeCall(tenant, await receiveOutsideCall(tenant, parseInput(outsideCallSchema, request.body))));
  })
  .get('/api/calls', (request, response) => {
    const tenant = getRequestTenant(request);
    response.json({ calls: [...tenant.callsById.values()].reverse().map((call) => describeCall(tenant, call)) });
  })
  .get('/api/calls/:callId', (request, response) => {
    const tenant = getRequestTenant(request);
    response.json(describeCall(tenant, requireCall(tenant, request.params.callId)));
  })
  .delete('/api/calls/:callId', (request, response) => {
    const tenant = getRequestTenant(request);
    const call = requireCall(tenant, request.params.callId);
    call.end();
    response.json(describeCall(tenant, call));
  })
  .get('/api/pbx', (request, response) => {
    response.json(describePbx(getRequestTenant(request)));
  })
  .put(
    '/api/pbx/teammates/:userId',
    handlePbxChange<{ userId: string }>((tenant, { params, body = {} }) =>
      connectTeammate(tenant, parseInput(idSchema, params.userId), parseInput(simulatedLineSchema, body)),
    ),
  )
  .delete(
    '/api/pbx/teammates/:userId',
    handlePbxChange<{ userId: string }>((tenant, { params }) => disconnectTeammate(tenant, params.userId)),
  )
  .put(
    '/api/pbx/numbers/:number',
    handlePbxChange<{ number: string }>((tenant, { params, body = {} }) =>
      tenant.linesByNumber.set(params.number, parseInput(simulatedLineSchema, body)),
    ),
  )
  .delete(
    '/api/pbx/sockets/:extension',
    handlePbxChange<{ extension: string }>((tenant, { params }) => {
      for (const [socket, extension] of tenant.sockets) if (extension === params.extension) socket.terminate();
    }),
  );
