import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeRow } from './NoticeRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StaleDataBanner } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useAirfield, useGuideSyncQuery } from '../../state/airfields/guide';
import { useNowMs } from '../../state/clock';
import { listUnexpiredNotices } from '../../utils/airfields/notices';
import type { ScreenProps } from '../navigation/types';

export function NoticesScreen({ navigation, route }: ScreenProps<'Notices'>): ReactNode {
  const { t } = useTranslation();
  const { airfieldId } = route.params;
  const syncQuery = useGuideSyncQuery();
  const notices = listUnexpiredNotices(useAirfield(airfieldId)?.notices ?? [], useNowMs());
  const addAction = {
    icon: 'plus',
    label: t('airfieldEditing.notices.add'),
    onPress: () => navigation.navigate('NoticeForm', { airfieldId }),
  } as const;

  return (
    <Screen
      title={t('airfieldEditing.notices.title')}
      actions={notices.length > 0 && <IconButton variant="primary" {...addAction} />}
    >
      <StaleDataBanner query={syncQuery} />
      {notices.length === 0 ? (
        <EmptyState
          icon="bullhorn-outline"
          title={t('airfieldEditing.notices.emptyTitle')}
          message={t('airfieldEditing.notices.emptyMessage')}
          action={addAction}
        />
      ) : (
        <ListCard>
          {notices.map((notice) => (
            <NoticeRow
              key={notice.id}
              notice={notice}
              onPress={() => navigation.navigate('NoticeForm', { airfieldId, notice })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
