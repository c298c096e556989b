import moment from 'moment';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { SANS_FONTS } from '@/theme/typography';

export function BrowserDateTimePicker({ mode, value, label, onChange }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const current = moment(value).locale('en');
  const parts = { date: current.format('YYYY-MM-DD'), time: current.format('HH:mm') };

  function handleChange(text: string): void {
    const editedParts = { ...parts, [mode]: text };
    if (text) onChange(new Date(`${editedParts.date}T${editedParts.time}`).getTime());
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        border: 0,
        background: 'none',
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${SANS_FONTS.regular}`,
      }}
    />
  );
}
