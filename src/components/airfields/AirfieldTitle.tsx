import type { ReactNode } from 'react';

import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { IcaoSign } from '../IcaoSign';
import { Row } from '../layout';
import { Text } from '../Text';
import { useIsNarrowScreen } from '../useIsNarrowScreen';

export function AirfieldTitle({
  airfield,
}: {
  airfield: Pick<Airfield, 'name' | 'icao'>;
}): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row>
      <Text variant={isNarrow ? 'subtitle' : 'title'}>{getShortName(airfield)}</Text>
      {airfield.icao ? <IcaoSign code={airfield.icao} /> : null}
    </Row>
  );
}
