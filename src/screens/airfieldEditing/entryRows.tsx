/** The rows that lead to editing, for the Operator Console and the airfield's page. */

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useIsOperator } from '../../state/airfields/myAirfields';
import { useNowMs } from '../../state/clock';
import { listUnexpiredNotices } from '../../utils/airfields/notices';
import type { Airfield } from '../../utils/airfields/types';
import { KIND_ICONS } from '../contributions/kindIcons';

export function OperatorEditingRows({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const noticeCount = listUnexpiredNotices(airfield.notices, useNowMs()).length;
  return (
    <DividedRows>
      <ListRow
        icon="bullhorn-outline"
        title={t('airfieldEditing.notices.title')}
        caption={t('airfieldEditing.notices.count', { count: noticeCount })}
        onPress={() => navigation.navigate('Notices', { airfieldId: airfield.id })}
      />
      <ListRow
        icon="pencil-outline"
        title={t('airfieldEditing.title')}
        caption={t('airfieldEditing.caption')}
        onPress={() => navigation.navigate('AirfieldEditor', { airfieldId: airfield.id })}
      />
    </DividedRows>
  );
}

/** Only its operator changes a private airfield. */
export function EditingSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOperator = useIsOperator(airfield.id);
  if (isOperator) {
    return (
      <ListCard>
        <OperatorEditingRows airfield={airfield} />
      </ListCard>
    );
  }
  if (airfield.isPrivate) return null;
  return (
    <ListCard>
      <ListRow
        icon={KIND_ICONS.correction}
        title={t('contributions.actions.correction')}
        caption={t('contributions.correction.caption')}
        onPress={() => navigation.navigate('AirfieldEditor', { airfieldId: airfield.id })}
      />
      <ListRow
        icon={KIND_ICONS.operatorClaim}
        title={t('contributions.actions.operatorClaim')}
        caption={t('contributions.claim.caption')}
        onPress={() => navigation.navigate('OperatorClaimForm', { airfieldId: airfield.id })}
      />
    </ListCard>
  );
}
