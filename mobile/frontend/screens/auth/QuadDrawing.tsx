import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { artwork, useTheme } from '@/constants/theme';

const { white, wall, shade, sky, navy, lamp, coral, skin, mint, lawn, leaf } = artwork;

interface Placed {
  x: number;
  y: number;
  scale?: number;
}

const at = ({ x, y, scale = 1 }: Placed) => `translate(${x} ${y}) scale(${scale})`;

const line = (stroke: string, strokeWidth: number) =>
  ({ stroke, strokeWidth, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' }) as const;

const Cloud = (place: Placed) => (
  <Path
    transform={at(place)}
    d="M0 0a11 11 0 0 1 3-21 17 17 0 0 1 32-5 13 13 0 0 1 12 26z"
    fill={white}
    opacity={0.14}
  />
);

const Tree = (place: Placed) => (
  <G transform={at(place)}>
    <Rect x={-15} y={-62} width={30} height={48} rx={15} fill={mint} />
    <Path d="M0-62a15 15 0 0 1 15 15v18a15 15 0 0 1-15 15z" fill={lawn} />
    <Path d="M0 0v-36m0 12 7-7" {...line(navy, 2.5)} />
  </G>
);

const Hall = (place: Placed) => (
  <G transform={at(place)}>
    <Path d="M0-152v-20" {...line(white, 2)} />
    <Path d="M1-172l15 5-15 5z" fill={coral} />
    <Path d="M-16-136a16 18 0 0 1 32 0z" fill={mint} />
    <Rect x={-17} y={-136} width={34} height={52} fill={wall} />
    <Rect x={-20} y={-138} width={40} height={5} rx={2} fill={white} />
    <Circle cy={-118} r={9.5} fill={white} />
    <Path d="M0-124v6l4 3" {...line(navy, 1.8)} />
    <Rect x={-52} y={-68} width={104} height={68} fill={shade} />
    <Path d="M-58-70 0-100l58 30v6H-58z" fill={white} />
    <Path d="M-34-73 0-91l34 18z" fill={wall} />
    {[-48, -27, 18, 39].map((x) => (
      <Rect key={x} x={x} y={-65} width={9} height={54} fill={white} />
    ))}
    <Path d="M-10-12v-26a10 10 0 0 1 20 0v26z" fill={lamp} />
    <Rect x={-56} y={-13} width={112} height={7} rx={1.5} fill={white} />
    <Rect x={-61} y={-7} width={122} height={20} rx={1.5} fill={wall} />
  </G>
);

const LIT_WINDOWS = [1, 3, 8];

const Dorm = (place: Placed) => (
  <G transform={at(place)}>
    <Rect x={30} y={-92} width={30} height={110} fill={shade} />
    <Rect x={-40} y={-122} width={80} height={136} fill={white} />
    <Rect x={-44} y={-128} width={88} height={8} rx={2} fill={wall} />
    {Array.from({ length: 9 }, (_, index) => (
      <Rect
        key={index}
        x={-29 + (index % 3) * 22}
        y={-109 + Math.floor(index / 3) * 25}
        width={14}
        height={16}
        rx={2.5}
        fill={LIT_WINDOWS.includes(index) ? lamp : sky}
      />
    ))}
    <Rect x={-10} y={-26} width={20} height={34} fill={navy} />
    <Rect x={-17} y={-31} width={34} height={6} rx={3} fill={coral} />
  </G>
);

const Pin = (place: Placed) => (
  <G transform={at(place)}>
    <Circle cy={-30} r={29} fill={white} opacity={0.12} />
    <Path d="M0 0C-8-9-19-18-19-30a19 19 0 0 1 38 0C19-18 8-9 0 0z" fill={mint} />
    <Path d="M-7-30l5 5 9-10" {...line(navy, 3.2)} />
  </G>
);

const Bag = (place: Placed) => (
  <G transform={`${at(place)} rotate(10)`}>
    <Path d="M-8-14v-4a8 8 0 0 1 16 0v4" {...line(white, 3)} />
    <Path d="M-15-15h30l3 31a4 4 0 0 1-4 4h-28a4 4 0 0 1-4-4z" fill={lamp} />
    <Path d="M-7 2a7.5 7.5 0 0 0 14 0" {...line(navy, 2.6)} />
  </G>
);

const Cyclist = (place: Placed) => (
  <G transform={at(place)}>
    <Ellipse cy={1} rx={50} ry={4} fill={leaf} />
    <Path d="M-9-47l3 18-7 9" {...line(navy, 7)} opacity={0.75} />
    {[-28, 29].map((cx) => (
      <Circle key={cx} cx={cx} cy={-18} r={16} {...line(navy, 4)} />
    ))}
    <Path d="M-28-18h25l23-23h-30zM-3-18l-8-27M29-18 17-52h7" {...line(white, 3)} />
    <Rect x={-27} y={-82} width={21} height={27} rx={5} fill={lamp} transform="rotate(24 -14 -68)" />
    <Path d="M-9-48 8-37 2-17h6" {...line(navy, 7.5)} />
    <Path d="M-8-53 1-71" {...line(coral, 14)} />
    <Path d="M3-70l7 13 9 3" {...line(coral, 5.5)} />
    <Circle cx={21} cy={-53} r={3} fill={skin} />
    <Circle cx={8} cy={-85} r={7.5} fill={skin} />
    <Path d="M-1-85a9 9 0 0 1 17.5-4l3 2z" fill={white} />
  </G>
);

/** Fills its parent from the bottom. The ground runs past the view box, for screens of any width. */
export function QuadDrawing() {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 320"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <Cloud x={24} y={52} />
      <Cloud x={326} y={36} scale={0.75} />
      <Cloud x={196} y={136} scale={0.6} />
      <Path
        d="M-60 280v-70h44v-24h50v30h96v-38h34v-14l22-16 22 16v34h20v-22h50v30h100v-18h40v30h36v62z"
        fill={white}
        opacity={0.1}
      />
      <Path d="M112 118C140 28 226 6 282 62" {...line(white, 3)} strokeDasharray="0.1 9" />
      <Bag x={196} y={40} />
      <Hall x={82} y={248} />
      <Dorm x={308} y={248} />
      <Pin x={308} y={113} />
      <Path d="M-600 300-80 270Q195 226 470 270l520 30v40H-600z" fill={lawn} />
      <Tree x={14} y={266} scale={0.9} />
      <Tree x={374} y={268} />
      <Tree x={262} y={254} scale={0.62} />
      <Cyclist x={196} y={278} scale={1.05} />
      <Path d="M-600 322H-80Q195 274 470 322h520v20H-600z" fill={colors.page} />
    </Svg>
  );
}

export function Mark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="160 170 720 720">
      <Path d="M570 717A246 246 0 1 1 719 548" {...line(white, 104)} strokeLinecap="butt" />
      <Path d="M470 570C560 540 660 590 716 700" {...line(white, 88)} />
      <Circle cx={768} cy={816} r={56} fill={mint} />
    </Svg>
  );
}
