import type { TFunction } from 'i18next';
import type { ChatEvent } from '@/domain/chats/message';

interface EventParty {
  name: string;
  isViewer: boolean;
}

interface EventParties {
  /** Null when the server or the website caused the event. */
  actor: EventParty | null;
  /** The new owner, or the previous one when the chat has none. */
  owner: EventParty;
  departmentName: string;
}

function describeAssignment(t: TFunction, { actor, owner }: EventParties): string {
  if (!actor) return t('chats.events.assigned.bySystem', { owner: owner.name });
  if (actor.isViewer && owner.isViewer) return t('chats.events.took_over.byYou');
  if (actor.isViewer) return t('chats.events.assigned.byYou', { owner: owner.name });
  if (owner.isViewer) return t('chats.events.assigned.toYou', { actor: actor.name });
  return t('chats.events.assigned.byTeammate', { actor: actor.name, owner: owner.name });
}

/** Words a system line for its viewer. Turkish and French conjugate by person, so "you" needs whole sentences. */
export function describeChatEvent(t: TFunction, type: ChatEvent['type'], parties: EventParties): string {
  const { actor, owner, departmentName: department } = parties;
  switch (type) {
    case 'handed_off':
    case 'reopened':
      return t(`chats.events.${type}`);
    case 'assigned':
      return describeAssignment(t, parties);
    case 'released':
      return owner.isViewer
        ? t('chats.events.released.fromYou')
        : t('chats.events.released.fromTeammate', { owner: owner.name });
    default: {
      const { name, isViewer } = actor ?? owner;
      return t(`chats.events.${type}.${isViewer ? 'byYou' : 'byTeammate'}`, { actor: name, department });
    }
  }
}
