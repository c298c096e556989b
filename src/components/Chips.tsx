import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { formatCount } from '@/domain/counts';
import { triggerHaptic } from '@/lib/haptics';
import { GUTTER, RADIUS } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Row } from './Flex';
import { Pill } from './Pill';
import { Text } from './Text';

interface ChoiceProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

function Options<Value extends string>({
  options,
  value,
  onChange,
  isSegmented,
}: ChoiceProps<Value> & { isSegmented: boolean }) {
  const styles = useStyles();
  const unselectedVariant = isSegmented ? 'plain' : 'outlined';

  return options.map((option) => {
    const isSelected = option.value === value;
    const color = isSelected ? 'accentText' : 'textSupporting';
    return (
      <Pill
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        label={option.count === undefined ? option.label : `${option.label}, ${formatCount(option.count)}`}
        variant={isSelected ? 'selected' : unselectedVariant}
        style={isSegmented && styles.segment}
        onPress={() => {
          triggerHaptic('selection');
          onChange(option.value);
        }}
      >
        <Text variant="label" color={color} numberOfLines={1} isChrome={isSegmented}>
          {option.label}
        </Text>
        {option.count !== undefined && (
          <Text variant="figure" color={color}>
            {formatCount(option.count)}
          </Text>
        )}
      </Pill>
    );
  });
}

/** A single choice among filters that scroll sideways. It spans the screen and brings its own gutter. */
export function ChipGroup<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, props.style]}
    >
      <Row role="radiogroup" aria-label={props.label} gap={6} style={styles.chips}>
        <Options {...props} isSegmented={false} />
      </Row>
    </ScrollView>
  );
}

/** A single choice among two to four options that share a track. */
export function Segments<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={props.label} style={[styles.track, props.style]}>
      <Options {...props} isSegmented />
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scroller: { flexGrow: 0 },
  chips: { paddingHorizontal: GUTTER },
  track: {
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  segment: { flexGrow: 1, flexShrink: 1 },
}));
