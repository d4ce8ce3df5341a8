import { Component, type ReactNode } from "react";

import { ErrorState } from "../Common/ErrorState";

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Restarting mounts the screens again from Home. The stores live outside React and keep their state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="Everything you have saved is still on your phone. Restart Iceblink to carry on."
        retryLabel="Restart"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
