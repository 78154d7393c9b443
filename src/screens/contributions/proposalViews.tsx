/** What each kind of proposal contains, as its contributor and a moderator see it. */

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListCard } from '../../components/Card';
import { Column } from '../../components/layout';
import { MapView } from '../../components/map/MapView';
import { createWaypointMarker } from '../../components/map/markers';
import { useBoundsAround } from '../../components/map/useBoundsAround';
import { Text } from '../../components/Text';
import type { Schemas } from '../../utils/api/types';
import { describeDetail, formatEntry, listDetailNames } from '../../utils/contributions/labels';
import { formatClockTime } from '../../utils/time/clockTimes';
import { formatUkDate } from '../../utils/time/dayLabels';

const MAP_RADIUS_NM = 1;

interface Fact {
  label: string;
  value: string;
}

/** Omits the facts whose value is empty. */
export function FactsCard({ facts }: { facts: Fact[] }): ReactNode {
  const knownFacts = facts.filter(({ value }) => value !== '');
  if (knownFacts.length === 0) return null;
  return (
    <ListCard>
      {knownFacts.map(({ label, value }) => (
        <Column key={label} style={styles.fact}>
          <Text variant="caption">{label}</Text>
          <Text selectable variant="bodyMedium">
            {value}
          </Text>
        </Column>
      ))}
    </ListCard>
  );
}

export function NewAirfieldView({ details }: Schemas['AirfieldProposal']): ReactNode {
  const { t } = useTranslation();
  const bounds = useBoundsAround(details, MAP_RADIUS_NM);
  const facts = listDetailNames(details)
    .filter((name) => name !== 'name')
    .map((name) => ({
      label: t(`airfieldEditing.fields.${name}`),
      value: describeDetail(name, details).map(formatEntry).join('\n'),
    }));
  const visibility = {
    label: t('contributions.airfield.visibility'),
    value: t(`contributions.airfield.${details.isPrivate ? 'contributorOnly' : 'everyone'}`),
  };
  return (
    <>
      <FactsCard facts={[visibility, ...facts]} />
      <Card style={styles.map}>
        <MapView
          isSatellite
          accessibilityLabel={t('airfieldEditing.fields.latitude')}
          bounds={bounds}
          markers={[createWaypointMarker('position', details, details.name)]}
        />
      </Card>
    </>
  );
}

export function EventView({ startsAt, endsAt, description }: Schemas['EventProposal']): ReactNode {
  const { t } = useTranslation();
  const describeInstant = (instant: string): string =>
    t('airfields.notices.dateAndTime', {
      date: `${formatUkDate(instant, 'full')},`,
      time: formatClockTime(instant, 'uk'),
    });
  return (
    <FactsCard
      facts={[
        { label: t('events.starts'), value: describeInstant(startsAt) },
        { label: t('events.ends'), value: describeInstant(endsAt) },
        { label: t('events.form.description'), value: description },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: 11 },
  map: { height: 200, padding: 0, overflow: 'hidden' },
});
