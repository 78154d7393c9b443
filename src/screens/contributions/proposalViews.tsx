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
import { describeDetail, listDetailNames } from '../../utils/contributions/labels';
import type { NewAirfield } from '../../utils/contributions/types';
import { joinDetails, UNKNOWN_VALUE } from '../../utils/format/text';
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
      {knownFacts.map(({ label, value }, index) => (
        <Column key={index} style={styles.fact}>
          <Text variant="caption">{label}</Text>
          <Text selectable variant="bodyMedium">
            {value}
          </Text>
        </Column>
      ))}
    </ListCard>
  );
}

export function NewAirfieldView({ details }: { details: NewAirfield }): ReactNode {
  const { t } = useTranslation();
  const bounds = useBoundsAround(details, MAP_RADIUS_NM);
  const facts = listDetailNames(details)
    .filter((name) => name !== 'name' && name !== 'runways')
    .map((name) => ({
      label: t(`airfieldEditing.fields.${name}`),
      value: describeDetail(name, details)
        .map(({ text }) => text)
        .join(', '),
    }));
  const runwayFacts = describeDetail('runways', details).map(({ text, attributes }) => ({
    label: text,
    value: joinDetails(...attributes) || UNKNOWN_VALUE,
  }));
  const visibility = {
    label: t('contributions.airfield.visibility'),
    value: t(`contributions.airfield.${details.isPrivate ? 'contributorOnly' : 'everyone'}`),
  };
  return (
    <>
      <Card style={styles.map}>
        <MapView
          isSatellite
          accessibilityLabel={t('airfieldEditing.fields.latitude')}
          bounds={bounds}
          markers={[createWaypointMarker('position', details, details.name)]}
        />
      </Card>
      <FactsCard facts={[visibility, ...facts]} />
      <FactsCard facts={runwayFacts} />
    </>
  );
}

function describeInstant(instant: string): string {
  return `${formatUkDate(instant, 'full')}, ${formatClockTime(instant, 'uk')}`;
}

export function EventView({ startsAt, endsAt, description }: Schemas['EventProposal']): ReactNode {
  const { t } = useTranslation();
  return (
    <FactsCard
      facts={[
        { label: t('events.startsInUkTime'), value: describeInstant(startsAt) },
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
