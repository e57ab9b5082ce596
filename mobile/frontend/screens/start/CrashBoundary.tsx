import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { Header, Screen } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { i18n } from '@/locales';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen header={<Header title={i18n.t('appName')} align="center" />}>
        <EmptyState
          icon="alert-triangle"
          tone="danger"
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          action={{ label: i18n.t('crash.action'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
