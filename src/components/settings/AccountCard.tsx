import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/lib/toast';
import { saveDevicePreferences, useDevicePreferences } from '@/session/devicePreferences';
import { useOwnUser } from '@/session/sessionStore';
import { useOwnDepartments } from '@/session/useOwnDepartments';
import { CardList, CardRow } from '../Card';
import { ExtensionStatusTag } from '../availability/ExtensionStatusTag';
import { showMenuSheet } from '../overlays/menuSheet';
import { Text } from '../Text';

const APPEARANCE_OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

function RowValue({ children }: { children: string }) {
  return (
    <Text color="textSupporting" align="right" style={{ maxWidth: '50%' }}>
      {children}
    </Text>
  );
}

export function AccountCard() {
  const { t } = useTranslation();
  const { extensionNumber, departmentIds } = useOwnUser();
  const { appearance } = useDevicePreferences();
  const departments = useOwnDepartments();
  const departmentNames = departments.map(({ name }) => name).join(', ');

  function chooseAppearance(): void {
    showMenuSheet(
      t('settings.appearance.title'),
      APPEARANCE_OPTIONS.map(({ value, icon }) => ({
        title: t(`settings.appearance.${value}`),
        icon,
        isSelected: value === appearance,
        onPress: () => saveDevicePreferences({ appearance: value }).catch(showErrorToast),
      })),
    );
  }

  return (
    <CardList>
      <CardRow
        icon="keypad-outline"
        title={t('settings.extension')}
        trailing={
          <>
            <ExtensionStatusTag />
            <Text variant="figureLarge">{extensionNumber}</Text>
          </>
        }
      />
      <CardRow
        icon="business-outline"
        title={t('settings.department', { count: Math.max(departmentIds.length, 1) })}
        trailing={<RowValue>{departmentIds.length > 0 ? departmentNames : t('settings.noDepartment')}</RowValue>}
      />
      <CardRow
        icon="contrast-outline"
        title={t('settings.appearance.title')}
        label={`${t('settings.appearance.title')}, ${t(`settings.appearance.${appearance}`)}`}
        trailing={<RowValue>{t(`settings.appearance.${appearance}`)}</RowValue>}
        hasChevron
        onPress={chooseAppearance}
      />
    </CardList>
  );
}
