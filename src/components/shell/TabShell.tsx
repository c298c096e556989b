import { Tabs } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { useShellGeometry } from '@/navigation/shellContext';
import { TAB_NAMES } from '@/navigation/tabs';
import { ErrorBoundary } from '../ErrorBoundary';
import { ConsumedInsets } from '../screen/ConsumedInsets';
import { CallBarContext } from '../screen/Screen';
import { NavigationBar } from './NavigationBar';

function TabScene({ children }: { children: ReactNode }) {
  const isRail = useShellGeometry().navigation === 'rail';
  const callBar = use(CallBarContext);
  return (
    <ConsumedInsets left={isRail} bottom={!isRail}>
      <CallBarContext value={isRail ? callBar : null}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </CallBarContext>
    </ConsumedInsets>
  );
}

export function TabShell() {
  const { navigation } = useShellGeometry();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: navigation === 'rail' ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <NavigationBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
