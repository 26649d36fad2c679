import { Component } from 'react';
import { noteProblem } from '../hooks/useProblemCapture';

/** Shows `fallback(reset)` in place of children that failed, and logs the error under `place`. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    noteProblem(error, this.props.place ?? 'app');
  }

  render() {
    const { fallback, children } = this.props;
    return this.state.hasFailed ? fallback?.(() => this.setState({ hasFailed: false })) : children;
  }
}
