import { darkPalette, inkOn, lightPalette } from './palette';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([one, other]: string[]) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every %s text and outline meets WCAG AA on what it is drawn on', (_, { colors, tones }) => {
  const surfaces = [colors.page, colors.card];
  const texts = [
    [colors.onSolid, colors.header],
    [colors.onSolidMuted, colors.header],
    [colors.muted, colors.divider],
    ...Object.entries(tones).flatMap(([tone, { solid, tint, text }]) => [
      [colors[inkOn(tone)], solid],
      ...[...surfaces, tint].flatMap((surface) =>
        [text, colors.text, colors.muted].map((ink) => [ink, surface]),
      ),
    ]),
  ];
  expect(texts.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  expect(surfaces.filter((surface) => contrast([colors.outline, surface]) < 3)).toEqual([]);
});

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('a %s remark differs from a refusal in lightness too, for eyes that confuse the hues', (_, { tones }) => {
  expect(contrast([tones.warning.solid, tones.nok.solid])).toBeGreaterThan(3);
});
