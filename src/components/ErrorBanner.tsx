import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import { describeError, hasErrorCode } from '../utils/api/errors';

interface ErrorBannerProps {
  error: unknown;
  /** For a request that no other button on the screen repeats. */
  onRetry?(): void;
}

/** Shows and announces a failed request. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(describeError(error));
  }, [error]);

  if (!error) return null;
  const message = describeError(error);
  if (hasErrorCode(error, 'session_expired')) return <ExpiredSessionBanner message={message} />;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
