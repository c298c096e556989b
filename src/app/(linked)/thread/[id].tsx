import { useLocalSearchParams } from 'expo-router';
import { SplitDetailRoute } from '@/components/screen/SplitView';
import { TeamThreadScreen } from '@/components/team/TeamThreadScreen';

export default function ThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SplitDetailRoute listPath="/more/team" id={id}>
      <TeamThreadScreen threadId={id} />
    </SplitDetailRoute>
  );
}
