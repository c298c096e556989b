import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';

/** The ongoing-call bar, for screens that have no tab bar to carry it. */
export const CallBarContext = createContext<ReactNode>(null);

/** The frame of every screen. It keeps content and `footer` clear of the system bars, the call bar and the keyboard. */
export function Screen({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const callBar = use(CallBarContext);
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <View style={[styles.fill, sidePadding, { paddingTop: insets.top }]}>
        <View style={styles.fill}>{children}</View>
        {callBar}
      </View>
      <View style={[Boolean(footer) && styles.footerBar, sidePadding, { paddingBottom: insets.bottom }]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  fill: { flex: 1 },
  footerBar: { backgroundColor: colors.bar, borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
