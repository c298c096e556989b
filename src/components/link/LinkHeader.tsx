import { useTranslation } from 'react-i18next';
import { languageSchema } from '@/domain/fields';
import { LANGUAGE_NAMES, setLanguage } from '@/i18n/i18n';
import { useFormatters } from '@/i18n/useFormatters';
import { BRAND_NAME } from '@/theme/brandMark';
import { SPACE } from '@/theme/metrics';
import { BrandMark } from '../BrandMark';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { showMenuSheet } from '../overlays/menuSheet';
import { Pill } from '../Pill';
import { Text } from '../Text';

export function LinkHeader() {
  const { t } = useTranslation();
  const { language } = useFormatters();

  function showLanguageMenu(): void {
    const items = languageSchema.options.map((option) => ({
      title: LANGUAGE_NAMES[option],
      isSelected: option === language,
      onPress: () => setLanguage(option),
    }));
    showMenuSheet(t('link.language'), items);
  }

  return (
    <Row gap={SPACE.sm}>
      <BrandMark size={28} />
      <Text variant="display" isChrome fill>
        {BRAND_NAME}
      </Text>
      <Pill label={`${t('link.language')}, ${LANGUAGE_NAMES[language]}`} onPress={showLanguageMenu}>
        <Icon name="globe-outline" size={16} />
        <Text variant="label" color="text" isChrome>
          {LANGUAGE_NAMES[language]}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Pill>
    </Row>
  );
}
