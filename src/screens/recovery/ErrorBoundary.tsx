import { Component, type ReactNode } from "react";
import type { CrashReporter } from "@/services/crash-reports/crash-reporter";
import { RecoveryScreen } from "./RecoveryScreen";

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen cause="render" onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
