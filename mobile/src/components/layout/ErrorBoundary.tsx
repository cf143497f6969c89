import { Component, type ReactNode } from 'react';
import { crashReports } from '@/platform/crashReports';

interface Props {
  children: ReactNode;
  fallback: (retry: () => void) => ReactNode;
  onCrash: () => void;
}

export class ErrorBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    crashReports.record('render', error);
    this.props.onCrash();
  }

  override render() {
    const { children, fallback } = this.props;
    return this.state.crashed ? fallback(() => this.setState({ crashed: false })) : children;
  }
}
