import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { declineEvent, deleteEvent } from '@/calendar/eventEdits';
import { canDeclineEvent, canEditEvent, type CalendarEvent } from '@/domain/calendar/event';
import { requestConfirmation } from '@/lib/dialog';
import { showErrorToast } from '@/lib/toast';
import { useAccess } from '@/session/sessionStore';
import { useUserName } from '@/session/useUserName';
import { useIsOffline } from '@/sync/connectivity';
import { SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { Row } from '../Flex';
import { closeSheet } from '../overlays/sheet';
import { Text } from '../Text';
import { openEventForm } from './openEventForm';

function OwnerActions({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.delete.title'),
      message: t('calendar.delete.message', { title: event.title }),
      confirmLabel: t('calendar.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeSheet();
    await deleteEvent(event.id).catch(showErrorToast);
  }

  return (
    <Row gap={SPACE.sm}>
      <Button
        variant="outlined"
        icon="trash-outline"
        label={t('common.actions.delete')}
        style={{ flex: 1 }}
        onPress={confirmDeletion}
      />
      <Button
        icon="create-outline"
        label={t('common.actions.edit')}
        style={{ flex: 1 }}
        onPress={() => {
          closeSheet();
          openEventForm(event.id);
        }}
      />
    </Row>
  );
}

function DeclineButton({ eventId, ownerName }: { eventId: string; ownerName: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const request = useMutation({
    mutationFn: declineEvent,
    onSuccess: closeSheet,
    onError: showErrorToast,
  });

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.decline.title'),
      message: t('calendar.decline.message', { name: ownerName }),
      confirmLabel: t('calendar.decline.confirm'),
    });
    if (isConfirmed) request.mutate(eventId);
  }

  return (
    <>
      <Button
        variant="outlined"
        label={t('calendar.decline.action')}
        disabled={isOffline}
        isBusy={request.isPending}
        onPress={confirmDecline}
      />
      {isOffline && (
        <Text variant="label" color="warning" align="center">
          {t('calendar.decline.offline')}
        </Text>
      )}
    </>
  );
}

export function EventActions({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const owner = useUserName(event.createdBy);
  if (canEditEvent(event, userId)) return <OwnerActions event={event} />;
  return (
    <>
      <Text variant="label" weight="regular">
        {t('calendar.ownedBy', { name: owner.label })}
      </Text>
      {canDeclineEvent(event, userId) && <DeclineButton eventId={event.id} ownerName={owner.label} />}
    </>
  );
}
