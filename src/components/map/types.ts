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

/** A MapView fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The camera moves to these bounds whenever the object's identity changes. */
  bounds: Bounds;
  padding?: MapPadding;
  markers?: MapMarker[];
  lines?: MapLine[];
  circles?: MapCircle[];
  isSatellite?: boolean;
  /** Defaults to true. */
  isInteractive?: boolean;
  onPress?(position: Coordinates): void;
  onLongPress?(position: Coordinates): void;
  onBoundsChange?(visibleBounds: Bounds): void;
}
