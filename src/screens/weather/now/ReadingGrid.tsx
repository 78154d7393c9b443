import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/layout';
import { Stat } from '../../../components/Stat';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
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
  const isNarrow = useIsNarrowScreen();
  const figure =
    value === null ? { value: nullText ?? t('common.unknown') } : formatValue(value, units);
  return (
    <Row style={{ width: isNarrow ? '50%' : '33.3%' }}>
      <Stat label={label} {...figure} />
    </Row>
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
