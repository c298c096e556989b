import { Redirect } from 'expo-router';
import { HOME_PATH } from '@/navigation/tabs';
import { useSessionStore } from '@/session/sessionStore';

export function HomeRedirect() {
  const isLinked = useSessionStore(({ phase }) => phase === 'linked');
  return <Redirect href={isLinked ? HOME_PATH : '/link'} />;
}
