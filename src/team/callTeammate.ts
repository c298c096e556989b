import { placeCall } from '@/calls/placeCall';
import type { User } from '@/domain/directory/user';
import { translate } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';

export function callTeammate({ name, extensionNumber }: Pick<User, 'name' | 'extensionNumber'>): void {
  if (extensionNumber) void placeCall({ number: extensionNumber, name });
  else showToast(translate('team.members.noExtension', { name }), 'negative');
}
