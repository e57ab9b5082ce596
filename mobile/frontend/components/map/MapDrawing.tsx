import { centerOf, type DeliveryArea, type Point } from '@quadhop/contract';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { fonts, useTheme } from '@/constants/theme';
import type { MapCamera, MapPin, MapSize } from '@/services/tileMap';
import { gapBetween, isInView, toScreen, type ScreenPoint } from './camera';
import { keptInside, LABEL_SIZE, labelAt, withoutOverlaps, type Label } from './labels';

const PIN_SIZE = 22;
const DOT_SIZE = 7;
const NAME_DROP = 13;
/** The height that a named place claims, so that its dot is never under another's name. */
const NAME_ROOM = 40;

export interface MapPlace extends Point {
  name: string;
}

interface MapDrawingProps {
  pins: readonly MapPin[];
  places: readonly MapPlace[];
  area?: DeliveryArea;
  /** Written beside a dotted line between the first two pins. */
  distance?: string;
  camera: MapCamera;
  size: MapSize;
}

/** One path draws hundreds of dots. */
function Dots({ spots, color, opacity }: { spots: ScreenPoint[]; color: string; opacity: number }) {
  const path = spots.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('');
  return path ? (
    <Path d={path} stroke={color} strokeOpacity={opacity} strokeWidth={DOT_SIZE} strokeLinecap="round" />
  ) : null;
}

/** Beside the middle of a line, clear of it whichever way it runs. */
function besideLine(from: ScreenPoint, to: ScreenPoint): ScreenPoint {
  const length = (from.x <= to.x ? 1 : -1) * Math.max(1, gapBetween(from, to));
  return {
    x: (from.x + to.x) / 2 + (30 * (to.y - from.y)) / length,
    y: (from.y + to.y) / 2 - (14 * (to.x - from.x)) / length,
  };
}

/** The map without tiles: the campus's boundary and places, and the pins. */
export function MapDrawing({ pins, places, area, distance, camera, size }: MapDrawingProps) {
  const { colors, tones } = useTheme();
  const placed = <T extends Point>(point: T) => ({ ...point, ...toScreen(point, camera, size) });

  const marks = pins.map(placed);
  const dots = places.map(placed).filter((dot) => isInView(dot, size));
  const middle = area && placed(centerOf(area));
  const [from, to] = distance ? marks : [];

  const pinLabels = marks
    .filter((mark) => isInView(mark, size))
    .map((mark) => {
      const above = from && to && mark === (from.y < to.y ? from : to);
      return keptInside(labelAt(mark.label, { x: mark.x, y: mark.y + (above ? -PIN_SIZE : PIN_SIZE) }), size);
    });
  const taken = [...pinLabels, ...marks.map(({ x, y }) => ({ x, y, width: PIN_SIZE, height: PIN_SIZE }))];
  const lineLabels =
    from && to && distance ? withoutOverlaps([labelAt(distance, besideLine(from, to))], taken) : [];
  const placeLabels = withoutOverlaps(
    dots
      .map(({ name, x, y }) => ({ ...labelAt(name, { x, y: y + NAME_DROP }), height: NAME_ROOM }))
      .filter((label) => keptInside(label, size).x === label.x),
    [...taken, ...lineLabels],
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
      <Dots spots={dots} color={colors.muted} opacity={0.25} />
      <Dots
        spots={placeLabels.map(({ x, y }) => ({ x, y: y - NAME_DROP }))}
        color={colors.link}
        opacity={1}
      />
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
      {write(lineLabels, tones.neutral.text, fonts.semibold)}
      {write(pinLabels, colors.text, fonts.semibold)}
    </Svg>
  );
}
