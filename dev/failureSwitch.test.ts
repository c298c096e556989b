import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { FailureSwitch } from './failureSwitch';

async function sendRequest(mode) {
  const failureSwitch = new FailureSwitch('test', 'Test');
  const handleRequest = vi.fn();
  const destroy = vi.fn();
  failureSwitch.setMode(mode);
  failureSwitch.guardHttp(handleRequest)({ socket: { destroy } }, {});
  await setImmediate();
  return { failureSwitch, handleRequest, destroy };
}

test('a stand-in that is down resets the connection', async () => {
  const { handleRequest, destroy } = await sendRequest('down');
  expect(handleRequest).not.toHaveBeenCalled();
  expect(destroy).toHaveBeenCalledOnce();
});

test('a hanging stand-in holds a request until it is up again', async () => {
  const { failureSwitch, handleRequest } = await sendRequest('hanging');
  expect(handleRequest).not.toHaveBeenCalled();
  failureSwitch.setMode('up');
  await setImmediate();
  expect(handleRequest).toHaveBeenCalledOnce();
});
