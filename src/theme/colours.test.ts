import { ACCENTS } from '@elevenfold/core';
import { expect, test } from 'vitest';
import { SIDE_COLOURS, coloursFor } from './colours';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const PAIRS = [
  [
    ['text', 'muted', 'accentText', 'good', 'warning', 'bad'],
    ['page', 'card', 'raised'],
  ],
  [
    ['onHeader', 'onHeaderMuted', 'accent'],
    ['header', 'headerEnd'],
  ],
  [['onAccent'], ['accent', 'paper']],
  [['onNotice'], ['notice']],
  [['paper'], ['danger', 'grass', 'mownGrass', 'wicket']],
];

test.each(
  ACCENTS.flatMap((accent) => [
    [accent, true],
    [accent, false],
  ]),
)('text keeps 4.5:1 with %s (dark: %s)', (accent, dark) => {
  const colours = coloursFor(dark, accent);
  for (const [inks, surfaces] of PAIRS)
    for (const ink of inks)
      for (const surface of surfaces)
        expect(contrast(colours[ink], colours[surface]), `${ink} on ${surface}`).toBeGreaterThanOrEqual(4.5);
});

test('every side colour carries white text', () => {
  for (const colour of Object.values(SIDE_COLOURS).flat())
    expect(contrast(colour, '#ffffff')).toBeGreaterThanOrEqual(4.5);
});
