import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { TEXT_VARIANTS } from '@/theme/typography';
import type { DateTimePickerProps } from '../dateTimePicker';

/** iOS draws its own compact control. Android has only a dialog, which a button opens. */
export function DateTimePicker({ mode, value, label, onChange }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const { language, formatDay, formatTime } = useFormatters();
  const pickerProps = {
    mode,
    value: new Date(value),
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <NativeDateTimePicker
        {...pickerProps}
        display="compact"
        locale={language}
        themeVariant={scheme}
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );
  }

  const text = mode === 'date' ? formatDay(value) : formatTime(value);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      style={({ pressed }) => ({
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        opacity: pressed ? 0.7 : 1,
      })}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    >
      <Text style={[TEXT_VARIANTS.input, { color: colors.text }]}>{text}</Text>
    </Pressable>
  );
}
