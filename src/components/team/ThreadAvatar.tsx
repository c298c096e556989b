import type { ThreadIdentity } from '@/team/useThreadText';
import { Avatar } from '../Avatar';
import { IconTile } from '../Indicators';

export function ThreadAvatar({ identity, size = 44 }: { identity: ThreadIdentity; size?: number }) {
  if (identity.recipient.kind === 'department') return <IconTile icon="people" size={size} isRound />;
  return <Avatar name={identity.name} imageUrl={identity.avatarUrl} size={size} />;
}
