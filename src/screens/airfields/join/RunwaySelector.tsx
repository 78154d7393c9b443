import type { ReactNode } from 'react';

import { Column } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { describeRunwayEnd } from '../../../utils/airfields/labels';
import { listStrips } from '../../../utils/airfields/runways';
import type { Runway } from '../../../utils/airfields/types';
import { splitIntoChunks } from '../../../utils/collections';

// A quarter of a row fits "03L closed", or only "03L" on a narrow phone.
const MAX_LABEL_LENGTH = 10;
const MAX_NARROW_LABEL_LENGTH = 3;

interface RunwaySelectorProps {
  runways: Runway[];
  value: Runway;
  onChange(runway: Runway): void;
}

export function RunwaySelector({ runways, value, onChange }: RunwaySelectorProps): ReactNode {
  const options = listStrips(runways)
    .flat()
    .map((runway) => ({ value: runway, label: describeRunwayEnd(runway, runways) }));
  const isNarrow = useIsNarrowScreen();
  const maxLabelLength = Math.max(...options.map(({ label }) => label.length));
  const columnCount =
    maxLabelLength > (isNarrow ? MAX_NARROW_LABEL_LENGTH : MAX_LABEL_LENGTH) ? 2 : 4;
  return (
    <Column gap={4}>
      {splitIntoChunks(options, columnCount).map((rowOptions, index) => (
        <SegmentedControl key={index} options={rowOptions} value={value} onChange={onChange} />
      ))}
    </Column>
  );
}
