import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { languageSchema } from '@/domain/fields';
import { LANGUAGE_NAMES } from '@/i18n/i18n';
import { useOwnUser } from '@/session/sessionStore';
import { saveUserSettings } from '@/session/userSettings';
import { Segments } from '../Chips';
import { ScrollScreen } from '../screen/ScrollScreen';
import { Section } from '../SectionHeader';
import { Text } from '../Text';
import { AccountCard } from './AccountCard';
import { NotificationSettings } from './NotificationSettings';
import { SessionCard } from './SessionCard';

const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useOwnUser();
  return (
    <ScrollScreen title={t('settings.title')} subtitle={`${user.name} · ${user.email}`}>
      <AccountCard />
      <Section title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={user.language}
          onChange={(language) => saveUserSettings({ language })}
        />
      </Section>
      <Section title={t('settings.notifications.title')}>
        <NotificationSettings />
      </Section>
      <SessionCard />
      <Text variant="caption" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  );
}
