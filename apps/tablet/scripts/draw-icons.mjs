import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';

// The results are committed, since a native build reads them before any script of ours runs.

const BAR = '#1B2A3A';
const INK = '#E6EDF3';
const CYAN = '#6FDCF5';

/** A clipboard with a key's heavier foot, and a trace that ends as a tick. Centred on 0,0. */
const mark = `
  <path fill="${INK}" fill-rule="evenodd" d="M-21-29h42a6 6 0 0 1 6 6v50a6 6 0 0 1-6 6h-42
    a6 6 0 0 1-6-6v-50a6 6 0 0 1 6-6zM-21-25a2 2 0 0 0-2 2v46a2 2 0 0 0 2 2h42a2 2 0 0 0 2-2v-46
    a2 2 0 0 0-2-2z"/>
  <rect fill="${INK}" x="-11" y="-34" width="22" height="14" rx="3.5"/>
  <path fill="none" stroke="${CYAN}" stroke-width="4.6" stroke-linecap="round"
    stroke-linejoin="round" d="M-17 4h5l4.5-12 7.5 23 16-22"/>`;

function draw({ scale, ground }) {
  const corner = ground === 'rounded' ? 20 : 0;
  const square = `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${BAR}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${ground ? square : ''}
  <g transform="scale(${scale})">${mark}</g></svg>\n`;
}

function save(path, contents) {
  const file = new URL(`../${path}`, import.meta.url);
  mkdirSync(new URL('.', file), { recursive: true });
  writeFileSync(file, contents);
}

const png = (svg, value) => new Resvg(svg, { fitTo: { mode: 'width', value } }).render().asPng();

// Launchers crop to a circle: 80% of the width on the web, and 61% on Android.
const icon = draw({ scale: 0.95, ground: 'square' });
const withinAndroidCircle = draw({ scale: 0.72 });

save('assets/icon.png', png(icon, 1024));
save('assets/adaptive-icon.png', png(withinAndroidCircle, 1024));
save('assets/splash.png', png(draw({ scale: 1 }), 1024));
save('public/icons/icon-192.png', png(icon, 192));
save('public/icons/icon-512.png', png(icon, 512));
save('public/icons/icon.svg', draw({ scale: 1.25, ground: 'rounded' }));
