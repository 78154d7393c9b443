import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useIsSessionExpired, useIsSignedIn } from '../../state/account/profile';
import { useLogbookOwnerEmail, useSyncProblems } from '../../state/logbook/records';
import { isQuotaError, useLogbookSyncQuery } from '../../state/logbook/syncQuery';
import { describeError } from '../../utils/api/errors';

/** Shown only when the backup cannot continue without the pilot. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problemCount = useSyncProblems().length;
  const { error } = useLogbookSyncQuery();
  const isSignedIn = useIsSignedIn();
  const isExpired = useIsSessionExpired();
  // A backup restored to another phone has the logbook but no credentials.
  const hasOwner = useLogbookOwnerEmail() !== null;

  if (isExpired || (hasOwner && !isSignedIn)) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t('sync.expired')}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (problemCount > 0) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        title={t('sync.problems', { count: problemCount })}
        action={{ label: t('sync.review'), onPress: () => navigation.navigate('SyncProblems') }}
      />
    );
  }
  if (!isQuotaError(error)) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={t('sync.full')}
      message={describeError(error)}
    />
  );
}
