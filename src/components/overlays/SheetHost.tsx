import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { LONG_TIMING } from '@/theme/motion';
import { defineStyles } from '@/theme/theme';
import { Text } from '../Text';
import { Scrim } from './Scrim';
import { closeSheet, useSheetStore } from './sheet';

const TALL_SNAP_POINTS = ['85%'];
const MAX_SHEET_WIDTH = 560;

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function SheetHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheet, sheetKey } = useSheetStore();
  if (!sheet) return null;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={sheet.title}
      onAccessibilityEscape={closeSheet}
      style={StyleSheet.absoluteFill}
    >
      <Scrim onDismiss={closeSheet} />
      <View style={styles.column}>
        <BottomSheet
          key={sheetKey}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          animationConfigs={LONG_TIMING}
          enablePanDownToClose
          enableOverDrag={false}
          enableDynamicSizing={!sheet.isTall}
          snapPoints={sheet.isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + SPACE.xl}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={styles.sheet}
          onClose={closeSheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
              <Text role="heading" aria-level={2} variant="heading">
                {sheet.title}
              </Text>
              {sheet.content}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  column: { flex: 1, width: '100%', maxWidth: MAX_SHEET_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.bar,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.rim,
  },
  content: { paddingHorizontal: GUTTER, gap: SPACE.md },
}));
