import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppProviders } from '@/components/shell/AppProviders';
import { RootNavigator } from '@/components/shell/RootNavigator';

export default function RootLayout() {
  return (
    <AppProviders>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
