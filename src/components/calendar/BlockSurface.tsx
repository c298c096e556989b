import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Touchable, type TouchableProps } from '../Touchable';

export interface BlockFrame {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** A block of the grid. Its touch target is the whole `frame`, and its opaque base hides the hour lines. */
export function BlockSurface({
  frame,
  contentStyle,
  children,
  ...touchableProps
}: TouchableProps & { frame: BlockFrame; contentStyle: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.target, frame]} {...touchableProps}>
      <View style={styles.base}>
        <View style={[styles.content, contentStyle]}>{children}</View>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  target: { position: 'absolute', paddingTop: 2, paddingRight: 2, paddingBottom: 1, paddingLeft: 1 },
  base: { flex: 1, borderRadius: RADIUS.sm, backgroundColor: colors.page },
  content: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.sm },
}));
