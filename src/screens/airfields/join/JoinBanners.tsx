import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { getRunwayName } from '../../../utils/airfields/labels';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield, Runway } from '../../../utils/airfields/types';
import { t } from '../../../utils/i18n';

function describeUnknowns(airfield: Airfield, { circuitDirection }: Runway): string | null {
  const name = getShortName(airfield);
  if (circuitDirection) {
    const direction = t(`airfields.join.directions.${circuitDirection}`);
    return airfield.overheadJoin ? null : t('airfields.join.unknownJoin', { name, direction });
  }
  return t(
    airfield.overheadJoin
      ? 'airfields.join.unknownDirection'
      : 'airfields.join.unknownJoinAndDirection',
    { name },
  );
}

export function JoinBanners({
  airfield,
  runway,
}: {
  airfield: Airfield;
  runway: Runway;
}): ReactNode {
  const notes = airfield.circuitNotes ?? undefined;
  const isProhibited = airfield.overheadJoin === 'prohibited';
  const unknowns = describeUnknowns(airfield, runway);
  return (
    <>
      {runway.isClosed && (
        <Banner
          tone="danger"
          icon="close-octagon-outline"
          title={t('airfields.join.runwayClosed', {
            designator: getRunwayName(runway, airfield.runways),
          })}
        />
      )}
      {isProhibited && (
        <Banner
          tone="danger"
          icon="cancel"
          title={t('airfields.join.prohibited')}
          message={notes}
        />
      )}
      {!isProhibited && notes ? <Banner icon="information-outline" message={notes} /> : null}
      {unknowns !== null && <Banner tone="warning" icon="help-circle-outline" message={unknowns} />}
    </>
  );
}
