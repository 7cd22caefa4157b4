import { Component } from 'react';
import { ScrollView } from 'react-native';

import { useTranslate } from '@/i18n';
import { reportError } from '@/lib/crash-reports';
import { useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

function Apology({ onRetry }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <ScrollView style={tw('bg-page')} contentContainerStyle={tw('grow justify-center px-4 py-10')}>
      <EmptyState icon="tool" title={t('crash.title')} message={t('crash.body')}>
        <Button label={t('result.retry')} icon="refresh-cw" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** Never shows the error's own text, which may hold an address. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Apology onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
