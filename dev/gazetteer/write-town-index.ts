/**
 * Usage: npx tsx dev/gazetteer/write-town-index.ts
 * Regenerates town-index.json after a change to towns.json or to the search keys.
 */
import { writeFileSync } from 'node:fs';
import { rows as townRows } from '../../src/modules/journeys/data/towns.json';
import { buildTownIndex } from './town-index';

writeFileSync(
  'src/modules/journeys/data/town-index.json',
  `${JSON.stringify(buildTownIndex(townRows))}\n`,
);
