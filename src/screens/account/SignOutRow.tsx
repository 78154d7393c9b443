import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { requestConfirmation } from '../../components/confirmation';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { useSignOutMutation } from '../../state/account/accountMutations';
import { t } from '../../utils/i18n';

function confirmSignOut(unsentCount: number): Promise<boolean> {
  const losesChanges = unsentCount > 0;
  return requestConfirmation({
    title: t('account.signOut.title'),
    message: losesChanges
      ? t('account.signOut.unsent', { count: unsentCount })
      : t('account.signOut.message'),
    confirmLabel: t(losesChanges ? 'account.signOut.confirmUnsent' : 'account.signOut.action'),
    isDestructive: losesChanges,
  });
}

export function SignOutRow(): ReactNode {
  const signOut = useSignOutMutation(confirmSignOut);
  return (
    <ListRow
      icon="logout"
      title={t('account.signOut.action')}
      hasChevron={false}
      trailing={signOut.isPending && <ActivityIndicator aria-label={t('common.loading')} />}
      onPress={() => {
        if (!signOut.isPending) signOut.mutate(undefined, { onError: showErrorToast });
      }}
    />
  );
}
