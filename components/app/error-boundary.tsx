import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

function CrashScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState
        pose="sad"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('states.crashAction'), onPress: onReset }}
      />
    </Screen>
  );
}

/** Resetting mounts `children` anew, which returns the navigator to its first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasCrashed: false })} />;
  }
}
