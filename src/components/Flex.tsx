import { View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: FlexProps) {
  return (
    <View style={[{ gap, alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]} {...viewProps} />
  );
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...flexProps} />;
}
