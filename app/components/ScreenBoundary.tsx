import { NavigationContext } from '@react-navigation/native';
import { Component, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function BrokenScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const canGoBack = use(NavigationContext)?.canGoBack();
  return (
    <Screen title={t('common.appName')} left={canGoBack ? undefined : null}>
      <EmptyState
        icon="construct-outline"
        tone="wait"
        title={t('common.failure.screenTitle')}
        message={t('common.failure.message')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Keeps one screen's error from taking the app down with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { broken: boolean }> {
  override state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  override render() {
    return this.state.broken ? (
      <BrokenScreen onRetry={() => this.setState({ broken: false })} />
    ) : (
      this.props.children
    );
  }
}

/** For a navigator's `screenLayout`. */
export const withScreenBoundary = ({ children }: { children: ReactNode }) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);
