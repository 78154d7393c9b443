import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout';
import { Stat } from '../../../components/Stat';
import { useUnits } from '../../../state/preferences';
import type { Measurement, Units } from '../../../utils/format/units';

interface ReadingProps {
  label: string;
  value: number | null;
  formatValue(value: number, units: Units): Measurement;
  /** Shown for a null `value`. Defaults to "Unknown". */
  nullText?: string;
}

export function Reading({ label, value, formatValue, nullText }: ReadingProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const figure =
    value === null ? { value: nullText ?? t('common.unknown') } : formatValue(value, units);
  return (
    <View style={styles.cell}>
      <Stat label={label} {...figure} />
    </View>
  );
}

/** Readings in three columns, or two on a narrow phone. */
export function ReadingGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row isWrapping gap={12} align="flex-start" style={{ columnGap: 0 }}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '33%', minWidth: 96 },
});
