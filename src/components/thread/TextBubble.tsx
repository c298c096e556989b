import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { openLink } from '@/lib/openLink';
import { SPACE } from '@/theme/metrics';
import { applyAlpha } from '@/theme/palette';
import { defineStyles } from '@/theme/theme';
import { Text } from '../Text';
import { getBubbleShape, type BubblePlacement } from './bubbleShape';
import { copyText, showMessageMenu } from './messageMenu';
import { splitTextSegments } from './textSegments';

interface TextBubbleProps extends BubblePlacement {
  text: string;
  isAutomated?: boolean;
}

/** A message's text, with tappable links. A long press opens its menu. */
export function TextBubble({ text, isAutomated, ...placement }: TextBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const segments = useMemo(() => splitTextSegments(text), [text]);
  const color = placement.isOutgoing && !isAutomated ? 'onOwnBubble' : 'text';

  return (
    // Screen readers skip the press target and focus the text, so that they can reach its links.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={() => showMessageMenu(text)}
      style={({ pressed }) => [
        styles.bubble,
        getBubbleShape(placement),
        placement.isOutgoing && styles.outgoing,
        isAutomated && styles.automated,
        pressed && styles.pressed,
      ]}
    >
      <Text
        variant="message"
        color={color}
        accessibilityActions={[{ name: 'copy', label: t('common.actions.copy') }]}
        onAccessibilityAction={() => copyText(text)}
      >
        {segments.map(({ text: segmentText, url }, index) =>
          url === null ? (
            segmentText
          ) : (
            <Text
              key={index}
              role="link"
              variant="message"
              color={color}
              style={styles.link}
              onPress={() => openLink(url)}
              onLongPress={() => showMessageMenu(text)}
            >
              {segmentText}
            </Text>
          ),
        )}
      </Text>
    </Pressable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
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
  link: { textDecorationLine: 'underline' },
}));
