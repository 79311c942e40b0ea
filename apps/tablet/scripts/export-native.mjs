import { join } from 'node:path';
import { appFolder, expo, replaceFolder } from './expo.mjs';

// Catches what only the web accepts. It needs no platform SDK, and makes no installable app.

// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await replaceFolder(join(appFolder, 'dist/native'), (folder) =>
  expo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    folder,
    ...bytecode,
  ]),
);
