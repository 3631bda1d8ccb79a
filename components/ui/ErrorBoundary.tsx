import { Component, type ReactNode } from 'react';

import { AppearanceContext } from './appearance';
import EmptyState from './EmptyState';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** The controllers live outside React, so a recording continues while this is shown. */
export default class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <AppearanceContext value="dark">
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="This screen could not be shown. Your captures are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </AppearanceContext>
    );
  }
}
