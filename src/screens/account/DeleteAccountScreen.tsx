import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { requestConfirmation } from '../../components/confirmation';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useDeleteAccountMutation } from '../../state/account/accountMutations';
import { useProfile } from '../../state/account/profile';
import { useCostItems } from '../../state/costs/costItems';
import type { ScreenProps } from '../navigation/types';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const email = useProfile()?.email ?? '';
  const hasLogbook = useCostItems().length > 0;
  const deleteAccount = useDeleteAccountMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { email }),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteAccount.mutate(undefined, {
      onSuccess: () => {
        showToast(t('account.deletion.done'));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          <ErrorBanner error={deleteAccount.error} />
          <Button
            variant="destructive"
            label={t('account.deletion.action')}
            isBusy={deleteAccount.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Banner tone="warning" icon="alert-outline" title={t('account.deletion.heading')} />
      {hasLogbook && (
        <ListCard>
          <ListRow
            icon="export-variant"
            title={t('account.deletion.export')}
            caption={t('account.deletion.exportCaption')}
            onPress={() => navigation.navigate('LogbookExport')}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('account.deletion.removed')}
          caption={t('account.deletion.removedCaption')}
        />
        <ListRow
          icon="incognito"
          title={t('account.deletion.anonymised')}
          caption={t('account.deletion.anonymisedCaption')}
        />
      </ListCard>
    </Screen>
  );
}
