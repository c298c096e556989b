import RNCallKeep, { AudioSessionCategoryOption, AudioSessionMode, CONSTANTS } from 'react-native-callkeep';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { SystemCall, SystemCallCommand, SystemCallUi } from '@/services/phone';
import { BRAND_NAME } from '@/theme/brandMark';

const SETTINGS = {
  ios: {
    appName: BRAND_NAME,
    supportsVideo: false,
    maximumCallGroups: '1',
    // Recents would keep customers' numbers after the phone is unlinked, and copy them to iCloud.
    includesCallsInRecents: false,
    audioSession: { categoryOptions: AudioSessionCategoryOption.allowBluetooth, mode: AudioSessionMode.voiceChat },
  },
  // Required by the library's types, and never read on iOS.
  android: { alertTitle: '', alertDescription: '', cancelButton: '', okButton: '', additionalPermissions: [] },
};
const CALL_OPTIONS = { ios: { supportsGrouping: false, supportsUngrouping: false } };

function reportNewCall({ id, phase, title, number }: SystemCall): void {
  const handleType = number ? 'number' : 'generic';
  if (phase === 'ringing') RNCallKeep.displayIncomingCall(id, number || title, title, handleType, false, CALL_OPTIONS);
  else RNCallKeep.startCall(id, number || title, title, handleType);
}

function reportChanges(previous: SystemCall, { id, phase, title, number, isMuted, isHeld }: SystemCall): void {
  if (phase === 'connected' && previous.phase === 'ringing') RNCallKeep.answerIncomingCall(id);
  if (phase === 'connected' && previous.phase === 'dialing') RNCallKeep.reportConnectedOutgoingCallWithUUID(id);
  if (title !== previous.title || number !== previous.number) RNCallKeep.updateDisplay(id, title, number || title);
  if (isMuted !== previous.isMuted) RNCallKeep.setMutedCall(id, isMuted);
  if (isHeld !== previous.isHeld) RNCallKeep.setOnHold(id, isHeld);
}

function reportEnd({ id, phase }: SystemCall): void {
  const { UNANSWERED, REMOTE_ENDED } = CONSTANTS.END_CALL_REASONS;
  RNCallKeep.reportEndCallWithUUID(id, phase === 'ringing' ? UNANSWERED : REMOTE_ENDED);
}

export function createCallKit(): SystemCallUi {
  /** The call as CallKit knows it. A command updates it first, so that its change is not requested back. */
  let reportedCall: SystemCall | null = null;

  RNCallKeep.setup(SETTINGS).catch(reportUnexpectedError);

  // CallKit creates an outgoing call asynchronously, and drops what is reported about it before then.
  RNCallKeep.addEventListener('didReceiveStartCallAction', ({ callUUID }) => {
    if (!callUUID) return;
    if (callUUID !== reportedCall?.id) RNCallKeep.reportEndCallWithUUID(callUUID, CONSTANTS.END_CALL_REASONS.FAILED);
    else if (reportedCall.phase === 'connected') RNCallKeep.reportConnectedOutgoingCallWithUUID(callUUID);
  });

  // A Focus refuses the ring. If the agent answers in the app, the call is reported anew to obtain an audio session.
  RNCallKeep.addEventListener('didDisplayIncomingCall', ({ callUUID, errorCode }) => {
    if (errorCode && callUUID === reportedCall?.id) reportedCall = null;
  });

  return {
    showCall(call) {
      const previous = reportedCall;
      reportedCall = call;
      if (previous && call?.id === previous.id) return reportChanges(previous, call);
      if (previous) reportEnd(previous);
      if (call) reportNewCall(call);
    },

    watchCommands(onCommand) {
      /** `changes` is what CallKit has already applied to the call. */
      function handleCommand(callId: string, command: SystemCallCommand, changes: Partial<SystemCall> = {}): void {
        if (callId !== reportedCall?.id) return;
        reportedCall = command.type === 'hangUp' ? null : { ...reportedCall, ...changes };
        onCommand(callId, command);
      }

      const listeners = [
        RNCallKeep.addEventListener('answerCall', ({ callUUID }) =>
          handleCommand(callUUID, { type: 'answer' }, { phase: 'connected' }),
        ),
        RNCallKeep.addEventListener('endCall', ({ callUUID }) => handleCommand(callUUID, { type: 'hangUp' })),
        RNCallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted: isMuted }) =>
          handleCommand(callUUID, { type: 'setMuted', isMuted }, { isMuted }),
        ),
        RNCallKeep.addEventListener('didToggleHoldCallAction', ({ callUUID, hold: isHeld }) =>
          handleCommand(callUUID, { type: 'setHeld', isHeld }, { isHeld }),
        ),
        RNCallKeep.addEventListener('didPerformDTMFAction', ({ callUUID, digits }) =>
          handleCommand(callUUID, { type: 'sendTones', tones: digits }),
        ),
        RNCallKeep.addEventListener('didResetProvider', () => {
          if (reportedCall) handleCommand(reportedCall.id, { type: 'hangUp' });
        }),
      ];
      return () => listeners.forEach((listener) => listener.remove());
    },
  };
}
