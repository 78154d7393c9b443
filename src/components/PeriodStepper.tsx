import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface PeriodStepperProps {
  label: string;
  /** The number of periods before the current one. */
  offset: number;
  hasEarlierPeriod: boolean;
  onChange(offset: number): void;
}

export function PeriodStepper({
  label,
  offset,
  hasEarlierPeriod,
  onChange,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const isOnlyPeriod = offset === 0 && !hasEarlierPeriod;
  if (isOnlyPeriod) return <Text variant="caption">{label}</Text>;
  return (
    <Row gap={0} justify="space-between" style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('totals.earlierPeriod')}
        isDisabled={!hasEarlierPeriod}
        onPress={() => onChange(offset + 1)}
      />
      <Text aria-live="polite" variant="caption" color="text" align="center">
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('totals.laterPeriod')}
        isDisabled={offset === 0}
        onPress={() => onChange(offset - 1)}
      />
    </Row>
  );
}

// The buttons' padding overlaps the card's, so that the arrows line up with its content.
const styles = StyleSheet.create({ stepper: { marginHorizontal: -12, marginVertical: -8 } });
