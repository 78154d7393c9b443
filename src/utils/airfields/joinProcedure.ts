import type { Airfield, CircuitDirection, Runway } from './types';
import { joinMeasurement } from '../format/units';
import { t } from '../i18n';
import { formatQfeHeight } from './labels';
import { preventLineBreaks } from '../format/text';

export interface JoinProcedure {
  /** True if the join or the circuit direction is unknown. A generic pattern has no heights. */
  isGeneric: boolean;
  hasOverheadJoin: boolean;
  /** Null until the pilot chooses one, if the guide has none. */
  direction: CircuitDirection | null;
  overheadHeightFt: number | null;
  circuitHeightFt: number | null;
}

/** `selectedDirection` is the pilot's choice, which applies only to a generic pattern. */
export function getJoinProcedure(
  airfield: Airfield,
  runway: Runway,
  selectedDirection?: CircuitDirection,
): JoinProcedure {
  const hasOverheadJoin = airfield.overheadJoin !== 'prohibited';
  if (airfield.overheadJoin === null || runway.circuitDirection === null) {
    return {
      isGeneric: true,
      hasOverheadJoin,
      direction: selectedDirection ?? runway.circuitDirection,
      overheadHeightFt: null,
      circuitHeightFt: null,
    };
  }
  return {
    isGeneric: false,
    hasOverheadJoin,
    direction: runway.circuitDirection,
    overheadHeightFt: hasOverheadJoin ? airfield.overheadHeightFt : null,
    circuitHeightFt: runway.circuitHeightFt,
  };
}

export function getJoinTitle({ isGeneric, hasOverheadJoin }: JoinProcedure): string {
  if (hasOverheadJoin) return t(isGeneric ? 'airfields.join.genericTitle' : 'airfields.join.title');
  return t(isGeneric ? 'airfields.join.genericCircuitTitle' : 'airfields.circuit.title');
}

function describeCrossing(
  step: 'crossThreshold' | 'crossUpwindEnd',
  heightFt: number | null,
): string {
  if (heightFt === null) return t(`airfields.join.steps.${step}`);
  const height = preventLineBreaks(joinMeasurement(formatQfeHeight(heightFt)));
  return t(`airfields.join.steps.${step}At`, { height });
}

/** Empty unless an overhead join is drawn. */
export function listJoinSteps({
  hasOverheadJoin,
  direction,
  overheadHeightFt,
  circuitHeightFt,
}: JoinProcedure): string[] {
  if (!hasOverheadJoin || direction === null) return [];
  return [
    describeCrossing('crossThreshold', overheadHeightFt),
    t('airfields.join.steps.descend', { direction: t(`airfields.join.directions.${direction}`) }),
    describeCrossing('crossUpwindEnd', circuitHeightFt),
    t('airfields.join.steps.joinDownwind'),
  ];
}
