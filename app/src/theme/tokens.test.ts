import { darkTheme, lightTheme } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [dimmer, brighter] = pair.map(luminance).sort((a, b) => a - b);
  return (brighter + 0.05) / (dimmer + 0.05);
}

const everyPair = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text keeps a contrast of 4.5 on every ground of the %s theme', (_, theme) => {
  const { page, card, raised, sunken, header, heading, body, muted, primary, onSolid } = theme.colors;
  const tones = Object.values(theme.tones);
  const pairs = [
    ...everyPair(
      [heading, body, muted, primary, ...tones.map(({ text }) => text)],
      [
        page,
        card,
        raised,
        sunken,
        header,
        ...theme.sidebar,
        ...tones.flatMap(({ tint, wash }) => [tint, wash]),
      ],
    ),
    ...everyPair(
      [onSolid],
      [...theme.avatars, ...theme.brand.gradient, ...tones.flatMap(({ solid, deep }) => [solid, deep])],
    ),
  ];
  expect(pairs.filter((pair) => !(contrast(pair) >= 4.5))).toEqual([]);
});
