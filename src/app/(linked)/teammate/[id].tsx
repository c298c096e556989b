import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { idSchema } from '@/domain/fields';
import { prepareThread } from '@/team/useTeamThread';

/** Redirects to the direct thread with a teammate, which has no document to link to before its first message. */
export default function TeammateRoute() {
  const id = idSchema.safeParse(useLocalSearchParams().id).data;
  useFocusEffect(
    useCallback(() => {
      router.replace(id ? `/thread/${prepareThread({ kind: 'user', id })}` : '/more/team');
    }, [id]),
  );
  return null;
}
