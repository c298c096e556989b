import { router } from 'expo-router';

export function openNewEventForm(start: number, assigneeId: string | null = null): void {
  router.navigate({
    pathname: '/event-form',
    params: { start: new Date(start).toISOString(), ...(assigneeId && { assigneeId }) },
  });
}

export function openEventForm(eventId: string): void {
  router.navigate({ pathname: '/event-form', params: { id: eventId } });
}
