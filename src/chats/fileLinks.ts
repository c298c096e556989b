import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { getChatFileLinkAction } from '@/domain/chats/actions';
import { openLink } from '@/lib/openLink';
import { showErrorToast } from '@/lib/toast';
import { callAction } from '@/sync/callAction';
import { useIsOffline } from '@/sync/connectivity';
import { queryClient } from '@/sync/queryClient';

/** Half of a link's lifetime, so that a reused link cannot expire before it is opened. */
const LINK_REUSE_MS = 5 * 60_000;

function getLinkQuery(chatId: string, messageId: string) {
  return queryOptions({
    queryKey: ['chatFileLink', chatId, messageId],
    queryFn: async () => (await callAction(getChatFileLinkAction, { chatId, messageId })).url,
    staleTime: LINK_REUSE_MS,
    refetchOnWindowFocus: false,
  });
}

/** Fetches the short-lived link of a file message when it mounts, and again after reconnecting. */
export function useFileLink(chatId: string, messageId: string) {
  const isOffline = useIsOffline();
  return useQuery({ ...getLinkQuery(chatId, messageId), enabled: !isOffline });
}

/** Hands the file to the system's browser, which previews or saves it. */
export function useFileDownload(chatId: string, messageId: string) {
  return useMutation({
    mutationFn: () => queryClient.fetchQuery(getLinkQuery(chatId, messageId)),
    onSuccess: openLink,
    onError: showErrorToast,
  });
}
