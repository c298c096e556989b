import { useMemo } from 'react';
import { openLink } from '@/lib/openLink';
import { splitTextSegments } from '@/lib/textSegments';
import { Text, type TextProps } from './Text';

/** Shows `text` as typed, with its web addresses tappable. */
export function LinkedText({
  text,
  onLinkLongPress,
  ...textProps
}: Omit<TextProps, 'children'> & { text: string; onLinkLongPress?(): void }) {
  const segments = useMemo(() => splitTextSegments(text), [text]);
  return (
    <Text {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            color={textProps.color}
            style={{ textDecorationLine: 'underline' }}
            onPress={() => openLink(url)}
            onLongPress={onLinkLongPress}
          >
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}
