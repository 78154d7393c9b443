/** The physical limits that several stages of detection share. Speeds are over the ground. */

import { KNOTS_PER_MPS } from '../format/units';

/** A microlight climbing into a strong wind. */
export const MIN_FLYING_SPEED_MPS = 20 / KNOTS_PER_MPS;
export const MAX_TAXI_SPEED_MPS = 38 / KNOTS_PER_MPS;
export const MAX_ROAD_SPEED_MPS = 80 / KNOTS_PER_MPS;
/** The most that a road climbs without a junction or a slow bend. */
export const MAX_ROAD_CLIMB_M = 500;
/** How far a point on a runway can be from the airfield's reference point. */
export const AIRFIELD_RADIUS_NM = 1.5;
