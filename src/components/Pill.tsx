import { RADIUS, SPACE } from '@/theme/metrics';
import { applyAlpha } from '@/theme/palette';
import { defineStyles } from '@/theme/theme';
import { Row } from './Flex';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends TouchableProps {
  variant?: 'filled' | 'outlined' | 'selected' | 'plain';
}

/** A 36-point capsule inside a 44-point target: header buttons, chips and segments. */
export function Pill({ variant = 'filled', style, children, ...touchableProps }: PillProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <Row gap={6} justify="center" style={[styles.capsule, styles[variant]]}>
        {children}
      </Row>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tintAlpha }) => ({
  target: { justifyContent: 'center' },
  capsule: {
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  filled: { backgroundColor: colors.card },
  outlined: {},
  selected: { borderColor: colors.accent, backgroundColor: applyAlpha(colors.accent, tintAlpha) },
  plain: { borderColor: 'transparent' },
}));
