/** Stats for a StatRow. */

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat } from '../../components/Stat';
import { useUnits } from '../../state/preferences';
import { getStripName, isStripClosed, listStrips } from '../../utils/airfields/runways';
import type { Airfield } from '../../utils/airfields/types';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { formatAltitude, formatRunwayLength } from '../../utils/format/units';

const UNKNOWN_FIGURE = { value: UNKNOWN_VALUE };

export function MainRunwayStats({
  airfield,
  hasLength,
}: {
  airfield: Airfield;
  hasLength: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [strip] = listStrips(airfield.runways);
  if (!strip || isStripClosed(strip)) {
    return (
      <Stat
        label={t('airfields.runways.title')}
        value={t(strip ? 'airfields.runways.closed' : 'common.unknown')}
      />
    );
  }
  const [{ surface, lengthM }] = strip;
  return (
    <>
      <Stat label={t('airfields.runways.runway')} value={getStripName(strip)} />
      {hasLength && (
        <Stat
          label={t(surface ? `airfields.surfaces.${surface}` : 'airfields.runways.length')}
          {...(lengthM === null ? UNKNOWN_FIGURE : formatRunwayLength(lengthM, units))}
        />
      )}
    </>
  );
}

export function ElevationStat({ airfield: { elevationFt } }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const figure =
    elevationFt === null ? { value: t('common.unknown') } : formatAltitude(elevationFt);
  return <Stat label={t('airfields.location.elevation')} {...figure} />;
}
