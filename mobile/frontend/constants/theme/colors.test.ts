import { darkTheme, lightTheme } from './colors';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all text reaches 4.5:1 in the %s theme', (_name, { colors, tones, gradients }) => {
  const inks = [colors.text, colors.muted, colors.link, ...Object.values(tones).map(({ text }) => text)];
  const pairs = [
    ...[colors.page, colors.surface, colors.card].flatMap((ground) => inks.map((ink) => [ink, ground])),
    ...Object.values(tones).map(({ text, tint }) => [text, tint]),
    ...[colors.primary, colors.destructive, ...gradients.header, ...gradients.wallet].map((ground) => [
      colors.onPrimary,
      ground,
    ]),
    [tones.neutral.text, colors.sunken],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
