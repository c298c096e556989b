import { Component, type ReactNode } from 'react';
import { translate } from '@/i18n/i18n';
import { getServices } from '@/services/services';
import { Column } from './Flex';
import { StateMessage } from './States';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    getServices().reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Column fill justify="center">
        <StateMessage
          icon="warning-outline"
          color="negative"
          title={translate('common.states.crashTitle')}
          message={translate('common.states.crashMessage')}
          action={{ label: translate('common.actions.retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Column>
    );
  }
}
