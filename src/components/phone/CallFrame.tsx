import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GUTTER, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { defineStyles, useTheme } from '@/theme/theme';
import { ErrorBoundary } from '../ErrorBoundary';
import { Row } from '../Flex';
import { ToastSlot } from '../overlays/ToastHost';
import { useCallLayout } from './useCallLayout';

const COLUMN_MAX_WIDTH = 480;

function Glow({ color }: { color: ColorName }) {
  const { colors, avatarAlpha } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="45%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="glow" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={avatarAlpha} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#glow)" />
    </Svg>
  );
}

interface CallPanesProps {
  controls: ReactNode;
  /** True while another screen covers the panes, which then leave the toast to it. */
  isCovered?: boolean;
  children: ReactNode;
}

/** Scrolling `children` above fixed `controls`, or beside them in a short, wide window. */
export function CallPanes({ controls, isCovered, children }: CallPanesProps) {
  const styles = useStyles();
  const { isCompact, isSideBySide } = useCallLayout();
  return (
    <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
      <View style={styles.fill}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </ScrollView>
        {!isCovered && <ToastSlot />}
      </View>
      <View style={[styles.controls, isCompact && styles.compactControls, isSideBySide && styles.sideControls]}>
        {controls}
      </View>
    </View>
  );
}

interface CallFrameProps {
  /** The accessible name. */
  label: string;
  glowColor: ColorName;
  header?: ReactNode;
  controls: ReactNode;
  children?: ReactNode;
}

/** The full-screen frame of a call. It has no entrance animation, so the caller's name is in the first frame. */
export function CallFrame({ label, glowColor, header, controls, children }: CallFrameProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View role="dialog" aria-modal aria-label={label} style={[StyleSheet.absoluteFill, styles.page]}>
      <Glow color={glowColor} />
      <View style={[styles.fill, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
        <Row justify="center" style={styles.header}>
          {header}
        </Row>
        <CallPanes controls={controls}>{children}</CallPanes>
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { minHeight: 48, paddingHorizontal: SPACE.md },
  panes: { flex: 1, width: '100%', maxWidth: COLUMN_MAX_WIDTH, alignSelf: 'center' },
  sideBySide: { flexDirection: 'row', maxWidth: COLUMN_MAX_WIDTH * 2 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACE.md, gap: SPACE.md },
  controls: { gap: SPACE.xl, paddingHorizontal: 40, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  compactControls: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  sideControls: { width: '45%', justifyContent: 'center', paddingTop: 0 },
}));
