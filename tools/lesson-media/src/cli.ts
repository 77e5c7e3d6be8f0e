/** Renders the files whose repository paths match a pattern. */
import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { buildFighter, type Fighter } from './model/fighter';
import { listTargets, type FighterLoader } from './targets';

const USAGE =
  'usage: npm run render -- --mesh-directory <path> [--output-directory <path>] [--filter <regexp>]';

function createFighterLoader(meshDirectory: string): FighterLoader {
  const fighterCache = new Map<string, Fighter>();
  return async (appearance) => {
    const cacheKey = JSON.stringify(appearance);
    const fighter = fighterCache.get(cacheKey) ?? (await buildFighter(meshDirectory, appearance));
    fighterCache.set(cacheKey, fighter);
    return fighter;
  };
}

function exitWithError(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(2);
}

const { values: options } = parseArgs({
  options: {
    'mesh-directory': { type: 'string' },
    'output-directory': { type: 'string', default: resolve(import.meta.dirname, '../../..') },
    filter: { type: 'string', default: '' },
  },
});
const loadFighter = createFighterLoader(options['mesh-directory'] ?? exitWithError(USAGE));
const pathPattern = new RegExp(options.filter);
const targets = listTargets().filter(({ path }) => pathPattern.test(path));
if (targets.length === 0) exitWithError(`no output path matches: filter=${options.filter}`);

for (const { path, write } of targets) {
  const startTime = performance.now();
  const outputPath = resolve(options['output-directory'], path);
  await mkdir(dirname(outputPath), { recursive: true });
  await write(outputPath, loadFighter);
  process.stdout.write(`${path} (${((performance.now() - startTime) / 1000).toFixed(1)} s)\n`);
}
