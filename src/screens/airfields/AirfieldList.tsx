import type { ReactNode } from 'react';

import { AirfieldRow } from './AirfieldRow';
import { CardList } from '../../components/CardList';
import type { Airfield } from '../../utils/airfields/types';
import type { Coordinates } from '../../utils/geo/coordinates';

interface AirfieldListProps {
  airfields: Airfield[];
  /** Adds each airfield's distance and bearing from this position. */
  origin?: Coordinates;
  header: ReactNode;
}

/** A virtualised list whose rows open their airfield. */
export function AirfieldList({ airfields, origin, header }: AirfieldListProps): ReactNode {
  return (
    <CardList
      items={airfields}
      getKey={({ id }) => id}
      renderRow={(airfield) => <AirfieldRow airfield={airfield} origin={origin} />}
      header={header}
    />
  );
}
