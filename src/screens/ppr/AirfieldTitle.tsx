import type { ReactNode } from 'react';

import { IcaoSign } from '../../components/IcaoSign';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { getShortName } from '../../utils/airfields/names';
import type { Ppr } from '../../utils/ppr/types';

export function AirfieldTitle({ airfield }: Pick<Ppr, 'airfield'>): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row>
      <Text variant={isNarrow ? 'subtitle' : 'title'}>{getShortName(airfield)}</Text>
      {airfield.icao ? <IcaoSign code={airfield.icao} /> : null}
    </Row>
  );
}
