import { Component } from 'react';
import { i18n } from '../../utils/wording/i18n';
import { EmptyState } from './EmptyState';

/** Turns a render error into a way back. `onLeave` runs before the children are tried again. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  recover = () => {
    this.props.onLeave?.();
    this.setState({ failed: false });
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        title={i18n.t('common.crashed')}
        message={i18n.t('common.crashedDetail')}
        action={{ title: i18n.t('common.backToMap'), onPress: this.recover }}
      />
    );
  }
}
