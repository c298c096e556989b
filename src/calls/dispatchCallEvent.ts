import { differenceBy } from 'es-toolkit';
import { router } from 'expo-router';
import { getLanguage, translate } from '@/i18n/i18n';
import { getNow } from '@/lib/clock';
import { showToast } from '@/lib/toast';
import { getServices } from '@/services/services';
import { reportLostLeg, reportTransfer } from './callReports';
import { describeParty } from './describeParty';
import { getLegMedia, listOpenLegs, type CallEffect, type CallEvent } from './machine/liveCall';
import { reduceCall } from './machine/reduceCall';
import { usePhoneStore, type PhoneState } from './phoneStore';

function runEffect(effect: CallEffect, { sipClient, isMinimized }: PhoneState): void {
  switch (effect.type) {
    case 'dial':
      return sipClient?.dial(effect.legId, effect.number);
    case 'answer':
      return sipClient?.answer(effect.legId);
    case 'end':
      return sipClient?.end(effect.legId);
    case 'sendTones':
      return sipClient?.sendTones(effect.legId, effect.tones);
    case 'transfer':
      return sipClient?.transfer(effect.legId, effect.consultationLegId);
    case 'reportTransfer':
      return reportTransfer(effect.callId, effect.consultationCallId);
    case 'announce':
      return getServices().phone.speech.speak(translate(`phone.failures.${effect.failure}.spoken`), getLanguage());
    case 'notify':
      return showToast(
        translate(`phone.notices.${effect.notice}`, { name: describeParty(effect.party) }),
        effect.notice === 'transferred' ? 'neutral' : 'negative',
      );
    case 'conclude':
      // A user who is working on another screen is not taken away from it.
      if (isMinimized && !effect.isByUser) return;
      // It replaces the previous call's screen. Otherwise the stack would gain a screen and its listeners per call.
      return router.navigate(`/call/${effect.callId}`, { dangerouslySingular: (routeName) => routeName });
  }
}

/** Advances the call state machine and carries out its effects. */
export function dispatchCallEvent(event: CallEvent): void {
  const state = usePhoneStore.getState();
  const { call, effects } = reduceCall(state.call, event, getNow());
  const isSameCall = call?.leg.id === state.call?.leg.id;
  usePhoneStore.setState({ call, isMinimized: isSameCall && state.isMinimized });
  for (const effect of effects) runEffect(effect, state);
  if (call) for (const leg of listOpenLegs(call)) state.sipClient?.setMedia(leg.id, getLegMedia(call, leg));

  const isKnownToPbx = state.registration === 'registered' && (event.type !== 'ended' || event.isFromPbx);
  if (isKnownToPbx || state.call?.isCompletingTransfer) return;
  differenceBy(listOpenLegs(state.call), listOpenLegs(call), ({ id }) => id).forEach(reportLostLeg);
}
