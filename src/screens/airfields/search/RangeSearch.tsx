import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OriginChips } from './OriginChips';
import { OriginPrompt } from './OriginPrompt';
import { RangeSlider } from './RangeSlider';
import type { SearchOrigin } from './useSearchOrigin';
import { ListCard } from '../../../components/Card';
import { LinkButton } from '../../../components/LinkButton';
import { ListRow } from '../../../components/ListRow';
import { createOwnPositionMarker, createWaypointMarker } from '../../../components/map/markers';
import { SectionHeader } from '../../../components/Section';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { useAirfields } from '../../../state/airfields/guide';
import { useUnits } from '../../../state/preferences';
import { listAirfieldsInRange, MAX_RANGE_NM } from '../../../utils/airfields/range';
import { preventLineBreaks } from '../../../utils/format/text';
import { formatDistance, joinMeasurement } from '../../../utils/format/units';
import { AirfieldList } from '../AirfieldList';
import { MapCard } from '../MapCard';

// Leaves room around the ring for its label.
const MAP_RADIUS_PER_RANGE = 1.22;

interface RangeSearchProps {
  origin: SearchOrigin;
  sliderRangeNm: number;
  onChangeRange(rangeNm: number): void;
}

export function RangeSearch({ origin, sliderRangeNm, onChangeRange }: RangeSearchProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const airfields = useAirfields();
  const isShort = useIsShortScreen();
  const rangeNm = useDeferredValue(sliderRangeNm);
  const { position, airfield, choice } = origin;
  const results = useMemo(
    () => (position ? listAirfieldsInRange(airfields, position, rangeNm) : []),
    [airfields, position, rangeNm],
  );
  const mappedAirfields = useMemo(
    () => (airfield ? [airfield, ...results] : results),
    [airfield, results],
  );
  if (!position) return <OriginPrompt origin={origin} />;

  const distance = joinMeasurement(formatDistance(rangeNm, units));
  const centreMarker =
    choice.kind === 'gps'
      ? createOwnPositionMarker(position)
      : createWaypointMarker('origin', position, t('airfields.origin.mapPoint'));
  const widenButton = rangeNm < MAX_RANGE_NM && (
    <LinkButton
      label={t('airfields.range.widen')}
      onPress={() => onChangeRange(Math.min(rangeNm * 2, MAX_RANGE_NM))}
    />
  );
  const header = (
    <>
      <OriginChips origin={origin} />
      <MapCard
        height={isShort ? 140 : 230}
        isCompact
        centre={position}
        radiusNm={rangeNm * MAP_RADIUS_PER_RANGE}
        airfields={mappedAirfields}
        selectedId={airfield?.id}
        markers={airfield ? [] : [centreMarker]}
        ring={{ centre: position, radiusNm: rangeNm, label: distance }}
      >
        <RangeSlider rangeNm={sliderRangeNm} onChange={onChangeRange} />
      </MapCard>
      {results.length > 0 ? (
        <SectionHeader
          title={t('airfields.count', { count: results.length })}
          detail={t('airfields.range.nearestFirst')}
        />
      ) : (
        <ListCard>
          <ListRow
            icon="radius-outline"
            title={t('airfields.range.noResults', { distance: preventLineBreaks(distance) })}
            trailing={widenButton}
          />
        </ListCard>
      )}
    </>
  );
  return <AirfieldList airfields={results} origin={position} header={header} />;
}
