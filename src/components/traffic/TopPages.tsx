import { useTranslation } from 'react-i18next';
import type { TopPage } from '@/domain/traffic/trafficSnapshot';
import { useFormatters } from '@/i18n/useFormatters';
import { SPACE } from '@/theme/metrics';
import { Column, Row } from '../Flex';
import { ProgressBar } from '../Indicators';
import { Section } from '../SectionHeader';
import { Text } from '../Text';

export function TopPages({ pages }: { pages: TopPage[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const maxViews = Math.max(...pages.map(({ views }) => views), 1);

  return (
    <Section title={t('traffic.pages.title')} trailing={<Text variant="caption">{t('traffic.pages.views')}</Text>}>
      {pages.length === 0 && <Text color="textSupporting">{t('traffic.pages.empty')}</Text>}
      <Column role="list" gap={SPACE.lg}>
        {pages.map(({ path, views }, index) => (
          <Row
            key={path}
            accessible
            role="listitem"
            aria-label={`${path}, ${t('traffic.pageViews', { count: views })}`}
            align="flex-start"
          >
            <Text variant="figure" color="textFaint" isChrome style={{ minWidth: 22, lineHeight: 20 }}>
              {index + 1}
            </Text>
            <Column fill gap={6}>
              <Row gap={SPACE.md}>
                <Text fill numberOfLines={2}>
                  {path}
                </Text>
                <Text variant="figure" color="text">
                  {formatNumber(views)}
                </Text>
              </Row>
              <ProgressBar fraction={views / maxViews} />
            </Column>
          </Row>
        ))}
      </Column>
    </Section>
  );
}
