import { Component, type ReactNode } from 'react';

interface Props {
  /** Drawn in place of the children once they have thrown. */
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasThrown: boolean }> {
  override state = { hasThrown: false };

  static getDerivedStateFromError = () => ({ hasThrown: true });

  override render() {
    const { fallback, children } = this.props;
    return this.state.hasThrown ? fallback(() => this.setState({ hasThrown: false })) : children;
  }
}
