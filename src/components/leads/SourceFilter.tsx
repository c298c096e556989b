import { useTranslation } from 'react-i18next';
import { leadSourceSchema } from '@/domain/leads/lead';
import type { LeadFilter } from '@/leads/leadList';
import { Icon } from '../Icon';
import { showMenuSheet } from '../overlays/menuSheet';
import { Pill } from '../Pill';
import { Text } from '../Text';

const SOURCE_OPTIONS = ['all', ...leadSourceSchema.options] as const;

interface SourceFilterProps {
  value: LeadFilter['source'];
  onChange(source: LeadFilter['source']): void;
}

export function SourceFilter({ value, onChange }: SourceFilterProps) {
  const { t } = useTranslation();
  const isActive = value !== 'all';

  function showOptions(): void {
    showMenuSheet(
      t('leads.fields.source'),
      SOURCE_OPTIONS.map((source) => ({
        title: t(`leads.sources.${source}`),
        isSelected: source === value,
        onPress: () => onChange(source),
      })),
    );
  }

  return (
    <Pill
      label={`${t('leads.fields.source')}, ${t(`leads.sources.${value}`)}`}
      variant={isActive ? 'selected' : 'filled'}
      style={{ maxWidth: '39%' }}
      onPress={showOptions}
    >
      <Icon name="funnel-outline" size={14} />
      <Text variant="label" color={isActive ? 'accentText' : 'text'} isChrome numberOfLines={1}>
        {t(isActive ? `leads.sources.${value}` : 'leads.list.anySource')}
      </Text>
      <Icon name="chevron-down" size={14} />
    </Pill>
  );
}
