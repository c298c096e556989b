import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { copyText } from '@/lib/copyText';
import { SPACE } from '@/theme/metrics';
import { applyAlpha } from '@/theme/palette';
import { defineStyles } from '@/theme/theme';
import { LinkedText } from '../LinkedText';
import { getBubbleShape, type BubblePlacement } from './bubbleShape';
import { showMessageMenu } from './messageMenu';

interface TextBubbleProps extends BubblePlacement {
  text: string;
  isAutomated?: boolean;
}

/** A message's text, with tappable links. A long press opens its menu. */
export function TextBubble({ text, isAutomated, ...placement }: TextBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shape = getBubbleShape(placement);
  const color = placement.isOutgoing && !isAutomated ? 'onOwnBubble' : 'text';

  return (
    <View style={[styles.column, { alignSelf: shape.alignSelf }]}>
      {/* Screen readers skip the press target and focus the text, so that they can reach its links. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={() => showMessageMenu(text)}
        style={({ pressed }) => [
          styles.bubble,
          shape,
          placement.isOutgoing && styles.outgoing,
          isAutomated && styles.automated,
          pressed && styles.pressed,
        ]}
      >
        <LinkedText
          text={text}
          variant="message"
          color={color}
          accessibilityActions={[{ name: 'copy', label: t('common.actions.copy') }]}
          onAccessibilityAction={() => copyText(text)}
          onLinkLongPress={() => showMessageMenu(text)}
        />
      </Pressable>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  column: { width: '82%', maxWidth: 440 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.otherBubble,
  },
  outgoing: { backgroundColor: colors.ownBubble },
  automated: {
    backgroundColor: applyAlpha(colors.bot, 0.08),
    borderWidth: 1,
    borderColor: applyAlpha(colors.bot, 0.28),
  },
  pressed: { opacity: 0.8 },
}));
