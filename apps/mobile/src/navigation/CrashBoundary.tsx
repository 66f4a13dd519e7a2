import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/common';
import { reportCrash } from '../device/crash-reports';

/** Keeps one screen's fault from taking the app, and the queue that it is sending, down with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    return this.state.crashed ? (
      <CrashNotice onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen title="Loadgate" banner={false} testID="crash-screen">
      <EmptyState
        icon="alert-circle-outline"
        tone="nok"
        title={t('ui.crash.title')}
        message={t('ui.crash.message')}
        action={{ label: t('ui.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
