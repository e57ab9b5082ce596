import { centerOf, distanceMeters, formatDistance, type DeliveryArea, type Point } from '@quadhop/contract';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { fonts, useTheme } from '@/constants/theme';
import type { MapCamera, MapPin, MapSize } from '@/services/tileMap';
import { gapBetween, isInView, toSpot, type Spot } from './camera';
import { keptInside, LABEL_SIZE, labelAt, withoutOverlaps, type Label } from './labels';

const PIN_SIZE = 22;
const DOT_SIZE = 6;

export interface MapPlace extends Point {
  name: string;
}

interface MapDrawingProps {
  pins: readonly MapPin[];
  places: readonly MapPlace[];
  area?: DeliveryArea;
  line: boolean;
  camera: MapCamera;
  size: MapSize;
}

const squareAt =
  (side: number) =>
  ({ x, y }: Spot) => ({ x, y, width: side, height: side });

/** Beside the middle of a line, clear of it whichever way it runs. */
function besideLine(from: Spot, to: Spot): Spot {
  const length = (from.x <= to.x ? 1 : -1) * Math.max(1, gapBetween(from, to));
  return {
    x: (from.x + to.x) / 2 + (30 * (to.y - from.y)) / length,
    y: (from.y + to.y) / 2 - (14 * (to.x - from.x)) / length,
  };
}

/** The map without tiles: the campus's boundary and places, and the pins. */
export function MapDrawing({ pins, places, area, line, camera, size }: MapDrawingProps) {
  const { colors, tones } = useTheme();
  const placed = <T extends Point>(point: T) => ({ ...point, ...toSpot(point, camera, size) });

  const marks = pins.map(placed);
  const dots = places.map(placed).filter((dot) => isInView(dot, size));
  const middle = area && placed(centerOf(area));
  const [from, to] = line ? marks : [];

  const pinLabels = marks
    .filter((mark) => isInView(mark, size))
    .map((mark) => {
      const above = from && to && mark === (from.y < to.y ? from : to);
      return keptInside(labelAt(mark.label, { x: mark.x, y: mark.y + (above ? -PIN_SIZE : PIN_SIZE) }), size);
    });
  const taken = [...pinLabels, ...marks.map(squareAt(PIN_SIZE))];
  const distance =
    from && to
      ? withoutOverlaps([labelAt(formatDistance(distanceMeters(from, to)), besideLine(from, to))], taken)
      : [];
  const placeLabels = withoutOverlaps(
    dots
      .map(({ name, x, y }) => labelAt(name, { x, y: y + 13 }))
      .filter((label) => keptInside(label, size).x === label.x),
    [...taken, ...distance, ...dots.map(squareAt(1))],
  );

  const write = (labels: Label[], fill: string, fontFamily: string) =>
    labels.map(({ text, x, y }, index) => (
      <Text
        key={index}
        x={x}
        y={y + LABEL_SIZE / 3}
        textAnchor="middle"
        fontSize={LABEL_SIZE}
        fontFamily={fontFamily}
        fill={fill}
      >
        {text}
      </Text>
    ));

  const pinLooks = {
    pickup: { fill: colors.card, stroke: colors.link },
    dropoff: { fill: tones.success.text, stroke: tones.success.text },
    saved: { fill: colors.link, stroke: colors.link },
  };

  return (
    <Svg {...size}>
      {area && middle && (
        <Circle
          cx={middle.x}
          cy={middle.y}
          r={(area.radiusKm * 1000) / camera.metersPerPoint}
          fill={colors.brand}
          fillOpacity={0.05}
          stroke={colors.brand}
          strokeWidth={1.5}
        />
      )}
      {dots.length > 0 && (
        <Path
          d={dots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('')}
          stroke={colors.muted}
          strokeOpacity={0.6}
          strokeWidth={DOT_SIZE}
          strokeLinecap="round"
        />
      )}
      {write(placeLabels, tones.neutral.text, fonts.regular)}
      {from && to && (
        <Line
          x1={from.x}
          y1={from.y}
          x2={to.x}
          y2={to.y}
          stroke={colors.link}
          strokeWidth={3}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
      )}
      {marks.map(({ kind, x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={9} strokeWidth={5} {...pinLooks[kind]} />
      ))}
      {write(distance, tones.neutral.text, fonts.semibold)}
      {write(pinLabels, colors.text, fonts.semibold)}
    </Svg>
  );
}
