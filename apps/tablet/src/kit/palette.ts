const day = {
  isNight: false,
  ground: '#DDE4EB',
  panel: '#F4F7FA',
  key: '#FFFFFF',
  edge: '#6F8396',
  rule: '#C3CEDA',
  bar: '#1B2A3A',
  scrim: 'rgba(11, 18, 25, 0.6)',
  ink: '#0F1B27',
  softInk: '#35475A',
  /** Text on a key that is filled with `cyan`. */
  onCyan: '#FFFFFF',
  cyan: '#004E63',
  cyanTint: '#CDEFF8',
  amber: '#5E3B00',
  amberTint: '#FFE7B0',
  red: '#8C1111',
  redTint: '#FFE3E0',
  green: '#0B4F28',
  greenTint: '#D3F2DE',
};

export type Palette = typeof day;

const night: Palette = {
  isNight: true,
  ground: '#0B1219',
  panel: '#141F2A',
  key: '#1F2E3D',
  edge: '#647C92',
  rule: '#2A3B4C',
  bar: '#060B10',
  scrim: 'rgba(0, 0, 0, 0.7)',
  ink: '#E6EDF3',
  softInk: '#B4C3D1',
  onCyan: '#04141A',
  cyan: '#6FDCF5',
  cyanTint: '#0C3542',
  amber: '#FFC85C',
  amberTint: '#3A2A06',
  red: '#FFA9A0',
  redTint: '#431513',
  green: '#7FE0A3',
  greenTint: '#0E3320',
};

export const palettes = { day, night };

export type Tone = 'ink' | 'softInk' | 'cyan' | 'amber' | 'red' | 'green';

export function tintOf(palette: Palette, tone: Tone): string {
  return tone === 'ink' || tone === 'softInk' ? palette.panel : palette[`${tone}Tint`];
}
