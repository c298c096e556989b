import type { ReactNode } from 'react';
import { ErrorBoundary } from '../ErrorBoundary';

/** Screens draw their own headers. Each has its own error boundary, so a crash never takes a call's controls with it. */
export const STACK_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => <ErrorBoundary>{children}</ErrorBoundary>,
};
