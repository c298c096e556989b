import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShellGeometry } from '@/navigation/shellContext';
import { RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Column, Row } from '../Flex';
import { StateMessage, type StateMessageProps } from '../States';
import { ConsumedInsets } from './ConsumedInsets';
import { CallBarContext } from './Screen';
import { DetailPaneContext } from './TopBar';

interface SplitViewProps {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  noSelection: StateMessageProps;
}

/** Shows a list beside its detail in a wide window, and the list alone otherwise. See `useSplitSelection`. */
export function SplitView({ list, detail, noSelection }: SplitViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSplit, listPaneWidth } = useShellGeometry();
  return (
    <Row fill align="stretch">
      <View style={isSplit ? { width: listPaneWidth } : styles.fill}>
        <ConsumedInsets right={isSplit}>{list}</ConsumedInsets>
      </View>
      {isSplit && (
        <View
          style={[
            styles.pane,
            { marginTop: insets.top + SPACE.xs, marginRight: insets.right + SPACE.md, marginBottom: insets.bottom },
          ]}
        >
          <ConsumedInsets top right bottom left>
            <CallBarContext value={null}>
              <DetailPaneContext value>
                {detail || (
                  <Column fill justify="center">
                    <StateMessage {...noSelection} />
                  </Column>
                )}
              </DetailPaneContext>
            </CallBarContext>
          </ConsumedInsets>
        </View>
      )}
    </Row>
  );
}

/** The full-screen route of a split view's detail. In a wide window it opens the item beside its list instead. */
export function SplitDetailRoute({ listPath, id, children }: { listPath: string; id: string; children: ReactNode }) {
  const { isSplit } = useShellGeometry();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSplit && isFocused) router.dismissTo({ pathname: listPath, params: { id } }, { withAnchor: true });
  }, [isSplit, isFocused, listPath, id]);
  return isSplit ? null : children;
}

const useStyles = defineStyles(({ colors }) => ({
  fill: { flex: 1 },
  pane: {
    flex: 1,
    marginLeft: SPACE.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.bar,
  },
}));
