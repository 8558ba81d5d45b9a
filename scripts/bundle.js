import { stat } from 'node:fs/promises';
import path from 'node:path';
import checkSources from './bundle/checkSources.js';
import { compileWithHermes, packWithMetro, ROOT } from './bundle/tools.js';

const PLATFORMS = ['ios', 'android'];
const MEGABYTE = 1024 * 1024;

const build = async (platform) => {
  const { script, sources } = await packWithMetro(platform);
  checkSources(sources);
  const bytecode = await compileWithHermes(script);
  const { size } = await stat(bytecode);
  return `${path.relative(ROOT, bytecode)}, ${(size / MEGABYTE).toFixed(1)} MB from ${sources.length} modules`;
};

await Promise.all(PLATFORMS.map(async (platform) => {
  try {
    console.log(`${platform}: ${await build(platform)}`);
  } catch (error) {
    console.error(`${platform}: ${error.message}`);
    process.exitCode = 1;
  }
}));
