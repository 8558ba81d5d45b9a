import { Component } from 'react';
import EmptyState from './EmptyState.js';

// React has no hook for catching a render error, so this one component is a class.
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    return this.state.crashed
      ? (
          <EmptyState
            icon="star-off-outline"
            title="Something went wrong"
            text="Your marks and drafts are safe. Starting again usually mends it."
            action={{ label: 'Back to the start', onPress: () => this.setState({ crashed: false }) }}
          />
        )
      : this.props.children;
  }
}

export default CrashBoundary;
