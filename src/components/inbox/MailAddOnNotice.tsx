import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../screen/ScrollScreen';
import { StateMessage } from '../States';

export function MailAddOnNotice() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('inbox.title')}>
      <StateMessage
        icon="lock-closed-outline"
        title={t('inbox.addOnOff.title')}
        message={t('inbox.addOnOff.message')}
      />
    </ScrollScreen>
  );
}
