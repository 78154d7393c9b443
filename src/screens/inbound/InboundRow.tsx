import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

/** The row of a ListCard that opens an airfield's inbound schedule. */
export function InboundRow({ airfieldId }: { airfieldId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="airplane-landing"
      title={t('inbound.title')}
      caption={t('inbound.rowCaption')}
      onPress={() => navigation.navigate('Inbound', { airfieldId })}
    />
  );
}
