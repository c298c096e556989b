import { useTranslation } from 'react-i18next';
import { getServices } from '@/services/services';
import { SPACE } from '@/theme/metrics';
import { Card } from './Card';
import { Row } from './Flex';
import { Field } from './TextField';

interface DateTimeFieldProps {
  label: string;
  /** Epoch milliseconds. */
  value: number;
  onChange(value: number): void;
  error?: string;
}

export function DateTimeField({ label, value, onChange, error }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = getServices();
  return (
    <Field label={label} error={error}>
      <Card style={{ paddingVertical: SPACE.xs }}>
        <Row gap={SPACE.md} justify="space-between">
          <DateTimePicker mode="date" label={t('common.time.dateOf', { label })} value={value} onChange={onChange} />
          <DateTimePicker mode="time" label={t('common.time.timeOf', { label })} value={value} onChange={onChange} />
        </Row>
      </Card>
    </Field>
  );
}
