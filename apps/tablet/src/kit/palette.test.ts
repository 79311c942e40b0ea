import { palettes, tintOf } from './palette';

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string): number {
  const [darker, lighter] = [first, second].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tones = ['ink', 'softInk', 'cyan', 'amber', 'red', 'green'] as const;

test.each(Object.entries(palettes))(
  '%s text keeps a contrast of 7:1 wherever it is drawn',
  (_name, palette) => {
    const tints = tones.map((tone) => tintOf(palette, tone));
    const pairs = [
      ...tones.flatMap((tone) =>
        [palette.ground, palette.panel, palette.key, tintOf(palette, tone)].map((ground) => [
          palette[tone],
          ground,
        ]),
      ),
      ...tints.flatMap((tint) => [
        [palette.ink, tint],
        [palette.softInk, tint],
      ]),
      // The bar is dark by day too, and takes the night palette's text.
      ...tones.map((tone) => [palettes.night[tone], palette.bar]),
      [palette.onCyan, palette.cyan],
    ];
    expect(pairs.filter(([text, ground]) => contrast(text, ground) < 7)).toEqual([]);
  },
);
