import { beforeEach, expect, test, vi } from 'vitest';
import { AppError } from '@/domain/errors';
import { useToastStore } from '@/lib/toast';
import { useSessionStore } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { usePhoneStore } from '../phoneStore';
import { placeCall } from '../placeCall';
import { returnMissedCall } from './callCommands';

vi.mock('@/sync/callAction', () => ({ callAction: vi.fn() }));
vi.mock('../placeCall', () => ({ placeCall: vi.fn() }));

const party = { kind: 'customer', number: '+905551112233', name: 'Ayşe Demir' };

beforeEach(() => {
  vi.resetAllMocks();
  useSessionStore.setState({ session: { user: { id: 'deniz' } } });
  usePhoneStore.setState({ microphone: 'granted', registration: 'registered' });
});

test('the agent who loses the claim is told so and places no call', async () => {
  callAction.mockResolvedValue({ claimantId: 'emre' });
  await returnMissedCall('callBack1', party);
  expect(useToastStore.getState().toast.message).toBe('A teammate is already calling back.');
  expect(placeCall).not.toHaveBeenCalled();
});

test('a claim that times out does not block the call', async () => {
  callAction.mockRejectedValue(new AppError('unavailable', 'No reply'));
  await returnMissedCall('callBack1', party);
  expect(placeCall).toHaveBeenCalledWith({ number: party.number, name: party.name });
});

test('a phone that cannot dial makes no claim', async () => {
  usePhoneStore.setState({ microphone: 'denied' });
  await returnMissedCall('callBack1', party);
  expect(callAction).not.toHaveBeenCalled();
});
