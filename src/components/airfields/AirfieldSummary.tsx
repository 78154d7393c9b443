import type { ReactNode } from 'react';

import type { Airfield } from '../../utils/airfields/types';
import { SummaryCard } from '../Card';
import { Column } from '../layout';
import { AirfieldTitle } from './AirfieldTitle';
import { Text } from '../Text';

interface AirfieldSummaryProps {
  airfield: Airfield;
  caption: string;
  children?: ReactNode;
}

/** The card that leads a form or a console for one airfield. */
export function AirfieldSummary({ airfield, caption, children }: AirfieldSummaryProps): ReactNode {
  return (
    <SummaryCard>
      <Column gap={2}>
        <AirfieldTitle airfield={airfield} />
        <Text variant="caption">{caption}</Text>
      </Column>
      {children}
    </SummaryCard>
  );
}
