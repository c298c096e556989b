import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_PATHS, BRAND_MARK_VIEW_BOX } from '@/theme/brandMark';
import { useTheme } from '@/theme/theme';

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={BRAND_MARK_VIEW_BOX} aria-hidden>
      {BRAND_MARK_PATHS.map((path) => (
        <Path key={path} d={path} fill={colors.accent} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
