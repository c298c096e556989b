import { useTranslation } from 'react-i18next';
import { callSchema } from '@/domain/calls/call';
import { useLiveDocument } from '@/sync/useLiveDocument';

/**
 * Returns a logged call's summary, or else its direction and outcome. A call activity holds neither, because the whole
 * company reads it. Null while the log loads, and for a user outside the call's audience.
 */
export function useCallDescription(callId: string | null): string | null {
  const { t } = useTranslation();
  const call = useLiveDocument(callId && `calls/${callId}`, callSchema).item;
  if (!call?.outcome) return null;
  return call.summary ?? `${t(`calls.directions.${call.direction}`)} · ${t(`calls.statuses.${call.outcome}`)}`;
}
