import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { starterItems } from '@ems/lists';

const root = join(__dirname, '../..');

export const readProjectFile = (path) => readFileSync(join(root, path), 'utf8');

export const readReference = (path) => readProjectFile(join('../shared', path));

export const offered = (listName, use?) =>
  starterItems.filter((item) => item.listName === listName && (!use || item.uses.includes(use)));
