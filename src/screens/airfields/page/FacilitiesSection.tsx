import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { Airfield, Facility } from '../../../utils/airfields/types';

const FUEL_ICON: IconName = 'gas-station-outline';
const FACILITY_ICONS: Record<Facility, IconName> = {
  cafe: 'coffee-outline',
  toilets: 'human-male-female',
  wifi: 'wifi',
  hangarage: 'warehouse',
  maintenance: 'wrench-outline',
  training: 'school-outline',
  lighting: 'lightbulb-on-outline',
  customs: 'passport',
  camping: 'tent',
  accommodation: 'bed-outline',
  carHire: 'car-outline',
  bikeHire: 'bike',
};

export function FacilitiesSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const entries = [
    ...airfield.fuels.map((fuel) => ({ icon: FUEL_ICON, label: t(`airfields.fuels.${fuel}`) })),
    ...airfield.facilities.map((facility) => ({
      icon: FACILITY_ICONS[facility],
      label: t(`airfields.facilities.${facility}`),
    })),
  ];
  if (entries.length === 0) return null;
  return (
    <Section title={t('airfields.visiting.facilities')}>
      <Card style={styles.grid}>
        {entries.map(({ icon, label }) => (
          <Row key={label} style={styles.cell}>
            <Icon name={icon} size={20} color="textSecondary" />
            <Text>{label}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '47%' },
});
