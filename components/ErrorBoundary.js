import { Component } from 'react';

/** After a fault, shows `fallback(leave)`. Leaving mounts the children afresh. */
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { children, fallback } = this.props;
    return this.state.hasFailed ? fallback(() => this.setState({ hasFailed: false })) : children;
  }
}

export default ErrorBoundary;
