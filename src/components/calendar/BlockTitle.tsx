import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CHROME_FONT_SCALE } from '@/theme/typography';
import { Text } from '../Text';

export const LINE_HEIGHT = 15;
/** A narrower block can be too narrow for one word. */
const MIN_PARAGRAPH_WIDTH = 110;
/** Bounds the views that a long title mounts. */
const MAX_WORD_COUNT = 12;

interface BlockTitleProps {
  title: string;
  color: string;
  blockWidth: number;
  lineCount: number;
  isSmall: boolean;
}

/** In a narrow block each word is its own text, so a long one gets an ellipsis instead of a line break. */
export function BlockTitle({ title, color, blockWidth, lineCount, isSmall }: BlockTitleProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);
  const renderText = (text: string, numberOfLines: number, key?: number) => (
    <Text
      key={key}
      variant="caption"
      weight={isSmall ? 'medium' : 'semibold'}
      isChrome
      numberOfLines={numberOfLines}
      style={[{ color }, isSmall && styles.small]}
    >
      {text}
    </Text>
  );

  if (blockWidth >= MIN_PARAGRAPH_WIDTH || lineCount === 1) return renderText(title, lineCount);
  return (
    <View style={[styles.words, { maxHeight: lineCount * LINE_HEIGHT * fontScale }]}>
      {title.split(/\s+/, MAX_WORD_COUNT).map((word, index) => renderText(word, 1, index))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3, overflow: 'hidden' },
  small: { fontSize: 10, letterSpacing: -0.3 },
});
