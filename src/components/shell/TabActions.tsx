import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AvailabilityButton } from '../availability/AvailabilityButton';
import { IconButton } from '../IconButton';

/** The top bar's actions on every tab's first screen. */
export function TabActions() {
  const { t } = useTranslation();
  return (
    <>
      <AvailabilityButton />
      <IconButton icon="search" label={t('common.actions.search')} onPress={() => router.navigate('/search')} />
    </>
  );
}
