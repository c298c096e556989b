import { useLocalSearchParams } from 'expo-router';
import { MailThreadScreen } from '@/components/inbox/MailThreadScreen';
import { SplitDetailRoute } from '@/components/screen/SplitView';

export default function MailThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SplitDetailRoute listPath="/more/inbox" id={id}>
      <MailThreadScreen key={id} threadId={id} />
    </SplitDetailRoute>
  );
}
