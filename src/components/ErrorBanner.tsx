import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import { describeError, hasErrorCode } from '../utils/api/errors';

/** Shows and announces a failed request. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(describeError(error));
  }, [error]);

  if (!error) return null;
  const message = describeError(error);
  if (hasErrorCode(error, 'session_expired')) return <ExpiredSessionBanner message={message} />;
  return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
}
