import { useLocalSearchParams } from 'expo-router';
import { eventFormParamsSchema } from '@/calendar/eventForm';
import { EventFormScreen } from '@/components/calendar/EventFormScreen';

export default function EventFormRoute() {
  return <EventFormScreen {...eventFormParamsSchema.parse(useLocalSearchParams())} />;
}
