import { useTranslation } from 'react-i18next';
import type { Call } from '@/domain/calls/call';
import { findOtherAgent } from '@/domain/calls/callView';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';

/** Names the teammate who handled a call: "by Emre Koç", "to Selin Yurt". Null for the user's own calls. */
export function useAgentLabel(call: Call): string | null {
  const { t } = useTranslation();
  const agent = findOtherAgent(call, useAccess().userId);
  const user = useUserIdentity(agent?.userId ?? null);
  return agent && user && t(`calls.agent.${agent.relation}`, { name: user.name });
}
