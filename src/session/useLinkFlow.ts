import { useRef, useState } from 'react';
import { getErrorReason } from '@/domain/errors';
import {
  linkRefusalSchema,
  lookUpLinkCodeAction,
  redeemLinkCodeAction,
  type LinkPreview,
  type LinkRefusal,
} from '@/domain/linking/actions';
import { parseLinkCode } from '@/domain/linking/linkCode';
import { reportUnexpectedError } from '@/services/errorReporting';
import { createId } from '@/services/ids';
import { callAction } from '@/sync/callAction';
import { endSession, startSession } from './sessionLifecycle';
import { useSessionStore } from './sessionStore';

export type LinkFailure = LinkRefusal | 'malformed' | 'unreachable';

type LinkState =
  | { step: 'entry'; isBusy: boolean; failure: LinkFailure | null }
  | {
      step: 'confirmation';
      isBusy: boolean;
      failure: 'unreachable' | null;
      code: string;
      attemptSecret: string;
      preview: LinkPreview;
    };

const INITIAL_STATE: LinkState = { step: 'entry', isBusy: false, failure: null };

function classifyFailure(error: unknown): LinkFailure {
  reportUnexpectedError(error);
  return linkRefusalSchema.safeParse(getErrorReason(error)).data ?? 'unreachable';
}

/** The one path for scanned, typed and deep-linked codes: look up, confirm, redeem. */
export function useLinkFlow(onLinked: () => void) {
  const [state, setState] = useState(INITIAL_STATE);
  // The camera reports a code on every frame, faster than `state.isBusy` renders.
  const isRequestInFlight = useRef(false);

  async function submitCode(text: string): Promise<void> {
    if (isRequestInFlight.current) return;
    const code = parseLinkCode(text);
    setState({ step: 'entry', isBusy: code !== null, failure: code === null ? 'malformed' : null });
    if (code === null) return;

    isRequestInFlight.current = true;
    try {
      const preview = await callAction(lookUpLinkCodeAction, { code });
      setState({ step: 'confirmation', isBusy: false, failure: null, code, attemptSecret: createId(), preview });
    } catch (error) {
      setState({ step: 'entry', isBusy: false, failure: classifyFailure(error) });
    }
    isRequestInFlight.current = false;
  }

  async function confirmLink(): Promise<void> {
    if (isRequestInFlight.current || state.step !== 'confirmation') return;
    isRequestInFlight.current = true;
    setState({ ...state, isBusy: true, failure: null });
    try {
      const result = await callAction(redeemLinkCodeAction, { code: state.code, attemptSecret: state.attemptSecret });
      if (useSessionStore.getState().phase === 'linked') await endSession('unlink').catch(reportUnexpectedError);
      await startSession(result);
      onLinked();
    } catch (error) {
      const failure = classifyFailure(error);
      setState(failure === 'unreachable' ? { ...state, failure } : { step: 'entry', isBusy: false, failure });
    }
    isRequestInFlight.current = false;
  }

  return { state, submitCode, confirmLink, resetFlow: () => setState(INITIAL_STATE) };
}
