import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles, useTheme } from '@/theme/theme';
import { MAX_CONTENT_FONT_SCALE, MONO_FONTS, TEXT_VARIANTS } from '@/theme/typography';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isRound?: boolean;
  isMono?: boolean;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The framed input, without a visible label. */
export function Input({
  label,
  icon,
  trailing,
  isRound,
  isMono,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.frame, isRound && styles.round, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} size={18} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textFaint}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_CONTENT_FONT_SCALE}
        style={[styles.input, icon && styles.afterIcon, !trailing && styles.last, isMono && styles.mono, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

/** A form control's visible label above it, and its error, warning or hint below. */
export function Field({
  label,
  error,
  warning,
  hint,
  children,
}: {
  label: string;
  error?: string;
  warning?: string;
  hint?: string;
  children: ReactNode;
}) {
  return (
    <Column gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="negative">
          {error}
        </Text>
      ) : null}
      {warning && !error ? (
        <Text aria-live="polite" variant="label" color="warning">
          {warning}
        </Text>
      ) : null}
      {hint && !error && !warning ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

export interface TextFieldProps extends InputProps {
  error?: string;
  warning?: string;
  hint?: string;
}

export function TextField({ error, warning, hint, ...inputProps }: TextFieldProps) {
  return (
    <Field label={inputProps.label} error={error} warning={warning} hint={hint}>
      <Input isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

export function ClearButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close-circle"
      variant="plain"
      color="textFaint"
      label={t('common.actions.clear')}
      onPress={onPress}
    />
  );
}

export function SearchField(props: InputProps & { value: string; onChangeText(text: string): void }) {
  return (
    <Input
      role="searchbox"
      icon="search"
      isRound
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value ? <ClearButton onPress={() => props.onChangeText('')} /> : null}
      {...props}
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  round: { paddingLeft: SPACE.lg, borderRadius: MIN_TOUCH_SIZE / 2 + 1 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  // No line height: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.md,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
  },
  afterIcon: { marginLeft: SPACE.sm },
  last: { marginRight: 14 },
  mono: { fontFamily: MONO_FONTS.regular },
}));
