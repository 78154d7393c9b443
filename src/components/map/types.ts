import type { ReactNode } from 'react';

import type { Bounds } from '../../utils/geo/bounds';
import type { Coordinates } from '../../utils/geo/coordinates';

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Drawn with its centre on `position`. */
  content: ReactNode;
  /** Android draws `content` once, and again only when this value changes. */
  contentKey?: string;
  zIndex?: number;
  onPress?(): void;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapCircle {
  id: string;
  centre: Coordinates;
  radiusNm: number;
  /** A six-digit hex colour. */
  color: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** A MapView fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The camera moves to these bounds whenever the object's identity changes. */
  bounds: Bounds;
  /**
   * How far cards and controls reach over each edge. The map's logo and legal link, `bounds` and
   * `onBoundsChange` keep to the uncovered area.
   */
  coveredEdges?: Partial<MapPadding>;
  /** Space between `bounds` and the edges of the uncovered area. */
  padding?: MapPadding;
  markers?: MapMarker[];
  lines?: MapLine[];
  circles?: MapCircle[];
  isSatellite?: boolean;
  /** Defaults to true. If false, the camera also returns to `bounds` when the map is resized. */
  isInteractive?: boolean;
  onPress?(position: Coordinates): void;
  onLongPress?(position: Coordinates): void;
  onBoundsChange?(visibleBounds: Bounds): void;
}
