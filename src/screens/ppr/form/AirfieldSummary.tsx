import type { ReactNode } from 'react';

import { SummaryCard } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { Airfield } from '../../../utils/airfields/types';
import { AirfieldTitle } from '../AirfieldTitle';

export function AirfieldSummary({
  airfield,
  caption,
}: {
  airfield: Airfield;
  caption: string;
}): ReactNode {
  return (
    <SummaryCard gap={2}>
      <AirfieldTitle airfield={airfield} />
      <Text variant="caption">{caption}</Text>
    </SummaryCard>
  );
}
