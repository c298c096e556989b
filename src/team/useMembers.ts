import { useMemo } from 'react';
import { queryUsers, queryUsersByExtensionRange } from '@/domain/directory/queries';
import { userSchema, type User } from '@/domain/directory/user';
import { queryUsersByToken } from '@/domain/team/queries';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useAccess } from '@/session/sessionStore';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { useTokenSearch, type SearchSource } from '@/sync/useTokenSearch';

/** Every presence change of a loaded member is a billed read, so a page is little more than a screen. */
const MEMBER_PAGE_SIZE = 20;

const MEMBER_SOURCE: SearchSource<User> = {
  collectionPath: 'users',
  schema: userSchema,
  // `~` sorts after every digit, so the range holds the extensions that start with the token.
  createQuery: (token) =>
    /^\d+$/.test(token)
      ? queryUsersByExtensionRange({ first: token, last: `${token}~` })
      : queryUsersByToken({ token }),
  getSearchFields: ({ name, extensionNumber }) => ({ texts: [name, extensionNumber] }),
};

function useTeammatesOf(users: LiveList<User>): LiveList<User> {
  const { userId } = useAccess();
  const items = useMemo(
    () => users.items.filter(({ id, deleted }) => id !== userId && !deleted),
    [users.items, userId],
  );
  return { ...users, items };
}

/** Finds users by name or extension, removed ones included. Pass the text as typed: the query is debounced. */
export function useUserSearch(searchText: string, { isPaused = false } = {}): LiveList<User> {
  return useTokenSearch(searchText, MEMBER_SOURCE, { isPaused });
}

/** Like `useUserSearch`, for a screen that lists current teammates. */
export function useMemberSearch(searchText: string): LiveList<User> {
  return useTeammatesOf(useUserSearch(searchText, { isPaused: useIsScreenHidden() }));
}

/** Lists the teammates that match `searchText`, or all of them. Presence is live while the screen is shown. */
export function useMembers(searchText: string, { isPaused }: { isPaused: boolean }): LiveList<User> {
  const isHidden = useIsScreenHidden();
  const allMembers = useTeammatesOf(
    useLiveList({ ...queryUsers({}), pageSize: MEMBER_PAGE_SIZE }, { isPaused: isPaused || isHidden }),
  );
  const foundMembers = useMemberSearch(isPaused ? '' : searchText);
  return searchText.trim() ? foundMembers : allMembers;
}
