import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldSheet } from '../airfields/AirfieldSheet';

/** Picks an airfield and opens its PPR form. */
export function DestinationSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AirfieldSheet
      title={t('ppr.list.chooseAirfield')}
      onSelect={({ id }) => navigation.navigate('RequestPpr', { airfieldId: id })}
      onClose={onClose}
    />
  );
}
