import { use } from 'react';
import { View, type ViewProps } from 'react-native';
import { defineStyles } from '@/theme/theme';
import { DetailPaneContext } from '../../screen/TopBar';
import { getBubbleShape, type BubblePlacement } from '../../thread/bubbleShape';

/** The frame of a product card, poll or file. */
export function CardBubble({ placement, style, ...viewProps }: ViewProps & { placement: BubblePlacement }) {
  const styles = useStyles();
  const width = use(DetailPaneContext) ? 320 : 272;
  return <View style={[styles.card, getBubbleShape(placement), { width }, style]} {...viewProps} />;
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
}));
