import { isHardRunway } from '../../utils/airfields/runways';
import type { Runway } from '../../utils/airfields/types';
import type { Colors } from '../theme/colors';

const LOOSE_SURFACE_COLOR = '#8A6A3B';
export const CLOSED_OR_UNKNOWN_COLOR = '#748298';

export function getSurfaceColor(runway: Runway, colors: Colors): string {
  if (runway.surface === null) return CLOSED_OR_UNKNOWN_COLOR;
  if (runway.surface === 'grass') return colors.runwayGrass;
  return isHardRunway(runway) ? colors.runwayHard : LOOSE_SURFACE_COLOR;
}
