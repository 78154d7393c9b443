import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Column } from './layout';
import { SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/theme';

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      flex={1}
      justify="center"
      style={{ padding: SCREEN_MARGIN, backgroundColor: colors.background }}
    >
      <EmptyState
        icon="wrench-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: onRetry }}
      />
    </Column>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
