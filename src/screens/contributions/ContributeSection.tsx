import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KIND_ICONS } from './kindIcons';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { AirfieldSheet } from '../airfields/AirfieldSheet';

/** `name` starts the form off, such as the text of a search that found nothing. */
export function NewAirfieldRow({ name }: { name?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={KIND_ICONS.airfield}
      title={t('contributions.actions.airfield')}
      caption={t('contributions.airfield.caption')}
      onPress={() => navigation.navigate('NewAirfieldForm', { name })}
    />
  );
}

export function ContributeSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={t('contributions.add')}>
      <ListCard>
        <ListRow
          icon={KIND_ICONS.correction}
          title={t('contributions.actions.correction')}
          caption={t('contributions.correction.caption')}
          onPress={() => setIsSheetOpen(true)}
        />
        <NewAirfieldRow />
        <ListRow
          icon={KIND_ICONS.event}
          title={t('contributions.actions.event')}
          caption={t('contributions.eventCaption')}
          onPress={() => navigation.navigate('EventForm')}
        />
        <ListRow
          icon={KIND_ICONS.aircraftType}
          title={t('contributions.actions.aircraftType')}
          caption={t('contributions.aircraftType.caption')}
          onPress={() => navigation.navigate('AircraftTypeForm')}
        />
        <ListRow
          icon={KIND_ICONS.operatorClaim}
          title={t('contributions.claim.menuLabel')}
          caption={t('contributions.claim.caption')}
          onPress={() => navigation.navigate('OperatorClaimForm')}
        />
      </ListCard>
      {isSheetOpen && (
        <AirfieldSheet
          title={t('airfields.choose')}
          onSelect={({ id }) => navigation.navigate('AirfieldEditor', { airfieldId: id })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
