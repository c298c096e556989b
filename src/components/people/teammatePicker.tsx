import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresence, type Presence } from '@/domain/directory/presence';
import { queryDepartmentMembers, queryUsers } from '@/domain/directory/queries';
import type { User } from '@/domain/directory/user';
import { getNow } from '@/lib/clock';
import { useLiveList } from '@/sync/useLiveList';
import { useUserSearch } from '@/team/useMembers';
import { Avatar } from '../Avatar';
import { CardRow } from '../Card';
import { closeSheet, showSheet } from '../overlays/sheet';
import { SheetList } from '../overlays/SheetList';
import { SearchField } from '../TextField';
import { PresenceLabel } from './PresenceLabel';

interface TeammatePickerProps {
  /** Limits the list to one department's members. */
  departmentId?: string;
  excludedUserIds?: readonly (string | null)[];
  /** Rows for which this returns false are shown disabled. */
  isSelectable?(user: User, presence: Presence): boolean;
  onPick(user: User): void;
}

function TeammatePicker({ departmentId, excludedUserIds = [], isSelectable, onPick }: TeammatePickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listedUsers = useLiveList(departmentId ? queryDepartmentMembers({ departmentId }) : queryUsers({}));
  const foundUsers = useUserSearch(searchText);
  const users = searchText.trim() ? foundUsers : listedUsers;

  const matches = users.items
    .filter(({ id, deleted }) => !deleted && !excludedUserIds.includes(id))
    .filter(({ departmentIds }) => !departmentId || departmentIds.includes(departmentId))
    .map((user) => ({ user, presence: getPresence(user, getNow()) }));

  return (
    <>
      <SearchField label={t('common.teammates.search')} value={searchText} onChangeText={setSearchText} />
      <SheetList
        list={{ ...users, items: sortBy(matches, [({ presence }) => presence !== 'available']) }}
        empty={{
          icon: 'people-outline',
          title: t('common.states.noMatchTitle'),
          message: t(searchText.trim() ? 'common.states.noMatchMessage' : 'common.teammates.none'),
        }}
        renderRow={({ user, presence }) => (
          <CardRow
            key={user.id}
            title={user.name}
            subtitle={user.extensionNumber ?? undefined}
            subtitleVariant="figure"
            label={`${user.name}, ${t(`common.presence.${presence}`)}`}
            leading={<Avatar name={user.name} imageUrl={user.avatarUrl} size={36} />}
            trailing={<PresenceLabel presence={presence} />}
            disabled={isSelectable?.(user, presence) === false}
            onPress={() => {
              closeSheet();
              onPick(user);
            }}
          />
        )}
      />
    </>
  );
}

/** Opens a searchable list of teammates with their live presence, available ones first. */
export function showTeammatePicker(title: string, props: TeammatePickerProps): void {
  showSheet({ title, isTall: true, content: <TeammatePicker {...props} /> });
}
