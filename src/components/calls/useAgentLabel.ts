import { useTranslation } from 'react-i18next';
import { isInternalCall, type Call } from '@/domain/calls/call';
import { getTransferorId } from '@/domain/calls/callView';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';

function findOtherAgent(call: Call, viewerId: string) {
  if (call.transferredToId === viewerId) return { relation: 'from', userId: getTransferorId(call) } as const;
  if (call.transferredToId !== null) return { relation: 'to', userId: call.transferredToId } as const;
  return call.userId === viewerId || isInternalCall(call) ? null : ({ relation: 'by', userId: call.userId } as const);
}

/** Names the teammate who handled a call: "by Emre Koç", "to Selin Yurt". Null for the user's own calls. */
export function useAgentLabel(call: Call): string | null {
  const { t } = useTranslation();
  const agent = findOtherAgent(call, useAccess().userId);
  const user = useUserIdentity(agent?.userId ?? null);
  return agent && user && t(`calls.agent.${agent.relation}`, { name: user.name });
}
