import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { SECTION_LETTERS } from '@/domain/customers/sortKey';
import { triggerHaptic } from '@/lib/haptics';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { FloatingCard } from '../Card';
import { Text } from '../Text';
import type { LetterChoiceProps } from './LetterHeader';
import {
  findAdjacentLetter,
  findLetterAt,
  getLetterOffset,
  listRailLetters,
  RAIL_LINE_HEIGHT,
} from './letterRailLayout';

const PREVIEW_SIZE = 56;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** One slider over the alphabet. It jumps on release, so dragging across letters reads nothing. */
export function LetterRail({ letter, usedLetters, onSelect, top }: LetterChoiceProps & { top: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [touchedLetter, setTouchedLetter] = useState<string>();

  const findTouchedLetter = ({ nativeEvent }: GestureResponderEvent) =>
    findLetterAt(nativeEvent.locationY, height, usedLetters);

  function previewLetter(event: GestureResponderEvent): void {
    const nextLetter = findTouchedLetter(event);
    if (nextLetter !== touchedLetter) triggerHaptic('selection');
    setTouchedLetter(nextLetter);
  }

  function selectLetter(nextLetter: string | undefined): void {
    setTouchedLetter(undefined);
    if (nextLetter) onSelect(nextLetter);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('customers.directory.jump')}
      aria-valuemin={0}
      aria-valuemax={SECTION_LETTERS.length - 1}
      aria-valuenow={SECTION_LETTERS.indexOf(letter)}
      aria-valuetext={letter}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectLetter(findAdjacentLetter(letter, nativeEvent.actionName === 'increment' ? 1 : -1, usedLetters))
      }
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={previewLetter}
      onResponderMove={previewLetter}
      onResponderRelease={(event) => selectLetter(findTouchedLetter(event))}
      onResponderTerminate={() => setTouchedLetter(undefined)}
      style={[styles.rail, { top }]}
    >
      {listRailLetters(height).map((railLetter) => (
        <Text
          key={railLetter}
          variant="figure"
          color={railLetter === (touchedLetter ?? letter) ? 'accent' : 'textSupporting'}
          align="center"
          allowFontScaling={false}
          style={[styles.letter, { top: getLetterOffset(railLetter, height) - RAIL_LINE_HEIGHT / 2 }]}
        >
          {usedLetters.includes(railLetter) ? railLetter : '·'}
        </Text>
      ))}
      {touchedLetter ? (
        <FloatingCard style={[styles.preview, { top: getLetterOffset(touchedLetter, height) - PREVIEW_SIZE }]}>
          <Text variant="display" color="accentText" isChrome>
            {touchedLetter}
          </Text>
        </FloatingCard>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  // `box-only` keeps a touch's `locationY` relative to the rail rather than to the letter under it.
  rail: {
    position: 'absolute',
    right: 0,
    bottom: SPACE.sm,
    width: MIN_TOUCH_SIZE,
    maxHeight: 660,
    pointerEvents: 'box-only',
  },
  letter: {
    position: 'absolute',
    left: SPACE.xs,
    right: 0,
    fontSize: 10,
    lineHeight: RAIL_LINE_HEIGHT,
    userSelect: 'none',
  },
  preview: {
    position: 'absolute',
    right: MIN_TOUCH_SIZE + SPACE.sm,
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
