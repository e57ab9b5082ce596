import type { MapSize } from '@/services/tileMap';
import type { ScreenPoint } from './camera';

export const LABEL_SIZE = 12;
/** SVG cannot measure text, so its width is estimated from Inter's average letter. */
const LETTER_WIDTH = 6.6;
const HEIGHT = 18;
const LONGEST = 26;
const EDGE = 6;

/** Centered on its spot. */
export interface Box extends ScreenPoint, MapSize {}

export interface Label extends Box {
  text: string;
}

export function labelAt(name: string, spot: ScreenPoint): Label {
  const letters = [...name];
  const text =
    letters.length > LONGEST
      ? `${letters
          .slice(0, LONGEST - 1)
          .join('')
          .trimEnd()}…`
      : name;
  return { ...spot, text, width: text.length * LETTER_WIDTH, height: HEIGHT };
}

export function keptInside(label: Label, size: MapSize): Label {
  const reach = label.width / 2 + EDGE;
  return { ...label, x: Math.max(reach, Math.min(size.width - reach, label.x)) };
}

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Keeps each label, in order, that covers nothing already drawn. */
export function withoutOverlaps(labels: readonly Label[], taken: readonly Box[]): Label[] {
  const kept: Label[] = [];
  for (const label of labels) {
    const covers = (box: Box) => overlap(label, box);
    if (!kept.some(covers) && !taken.some(covers)) kept.push(label);
  }
  return kept;
}
