import type { Point } from '@quadhop/contract';

export interface MapPin extends Point {
  kind: 'pickup' | 'dropoff' | 'saved';
  label: string;
}

/** The ground that a map shows: its middle, and the meters that one screen point covers. */
export interface MapCamera {
  center: Point;
  metersPerPoint: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface TileMapProps {
  pins: readonly MapPin[];
  camera: MapCamera;
  size: MapSize;
  /** Joins the pins with a dotted line. */
  line: boolean;
  /** Without it the map is a still picture. */
  onPick?: (point: Point) => void;
  /** The tiles are drawn. Never called when they fail. */
  onLoaded(): void;
}
