import { Component, type ReactNode } from 'react';
import CrashScreen from '../screens/CrashScreen';

interface ErrorBoundaryProps {
  onError(error: Error): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** A class, because React has no hook for render errors. */
export default class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <CrashScreen onRestart={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}
