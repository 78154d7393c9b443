import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { listStrips } from '../../../utils/airfields/runways';
import type { Runway } from '../../../utils/airfields/types';
import { splitIntoChunks } from '../../../utils/collections';
import { t } from '../../../utils/i18n';

// On a narrower screen, "03 closed" does not fit in a quarter of a row.
const MIN_WIDTH_FOR_LONG_LABELS = 360;

/** Adds the surface where parallel runways share a designator. */
function describeEnd(runway: Runway, runways: Runway[]): string {
  const { designator, surface, isClosed } = runway;
  if (isClosed) return t('airfields.runways.endClosed', { designator });
  const isAmbiguous = runways.some((other) => other !== runway && other.designator === designator);
  return isAmbiguous && surface
    ? `${designator} ${t(`airfields.surfaces.${surface}`)}`
    : designator;
}

interface RunwaySelectorProps {
  runways: Runway[];
  value: Runway;
  onChange(runway: Runway): void;
}

export function RunwaySelector({ runways, value, onChange }: RunwaySelectorProps): ReactNode {
  const options = listStrips(runways)
    .flat()
    .map((runway) => ({ value: runway, label: describeEnd(runway, runways) }));
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LONG_LABELS;
  const hasLongLabels = options.some((option) => option.label !== option.value.designator);
  return (
    <Column gap={4}>
      {splitIntoChunks(options, isNarrow && hasLongLabels ? 2 : 4).map((rowOptions, index) => (
        <SegmentedControl key={index} options={rowOptions} value={value} onChange={onChange} />
      ))}
    </Column>
  );
}
