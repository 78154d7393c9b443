import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivateAccessRow } from './access/PrivateAccessRow';
import { AirfieldSummary } from '../../components/airfields/AirfieldSummary';
import { Divider, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAirfield } from '../../state/airfields/guide';
import { OperatorEditingRows } from '../airfieldEditing/entryRows';
import { UnavailableAirfieldScreen } from '../airfields/UnavailableAirfieldScreen';
import type { ScreenProps } from '../navigation/types';
import { StaleCountsBanner, TodayStats, TrafficLinksCard } from '../traffic/consoleParts';

export function OperatorConsoleScreen({
  navigation,
  route,
}: ScreenProps<'OperatorConsole'>): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(route.params.airfieldId);
  if (!airfield) return <UnavailableAirfieldScreen />;
  return (
    <Screen title={t('operator.title')}>
      <StaleCountsBanner airfield={airfield} />
      <AirfieldSummary
        airfield={airfield}
        caption={t(airfield.isPrivate ? 'operator.privateCaption' : 'operator.publicCaption')}
      >
        <Divider />
        <TodayStats airfield={airfield} />
      </AirfieldSummary>
      <TrafficLinksCard airfield={airfield} />
      <ListCard>
        {airfield.isPrivate && <PrivateAccessRow airfield={airfield} />}
        <OperatorEditingRows airfield={airfield} />
        <ListRow
          icon="eye-outline"
          title={t('operator.viewPage')}
          caption={t('operator.viewPageCaption')}
          onPress={() => navigation.navigate('Airfield', { airfieldId: airfield.id })}
        />
      </ListCard>
    </Screen>
  );
}
