import { t } from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component } from 'react';
import { colors } from '@/shared/theme';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

/** Passes a render error to `onError`, and offers to mount its children again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <MessageView
          icon={CloudAlert}
          color={colors.danger}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          actionLabel={t('common.crash.action')}
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
