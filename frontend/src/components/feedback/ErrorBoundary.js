import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Button } from '../controls/Button';
import { Logo } from '../display/Logo';
import { Screen } from '../layout/Screen';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Logo size={44} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
      >
        <Button icon="refresh" label={t('states.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  handleRestart = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={this.handleRestart} />;
  }
}
