import { Component } from 'react';

import { i18n } from '../../i18n';
import { Screen } from '../Screen';
import { ErrorState } from './EmptyState';

/**
 * Replaces `children` with an error screen when they throw during rendering. A retry remounts them.
 * The prop `header` goes above the error.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        {this.props.header}
        <ErrorState
          title={i18n.t('common.states.crashed')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
