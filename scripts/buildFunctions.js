import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'vite';

// A deploy uploads one folder, so functions/ and the domain/ that it imports are bundled into it.
// The folder is not emptied first: the Firebase CLI keeps the deploy's parameters there.
const [outDir = 'build/functions'] = process.argv.slice(2);

const { output: [{ imports }] } = await build({
  configFile: false,
  envDir: false,
  logLevel: 'warn',
  ssr: { external: true },
  build: { ssr: 'functions/index.js', target: 'node22', outDir, emptyOutDir: false, copyPublicDir: false },
});

const app = JSON.parse(readFileSync('package.json', 'utf8'));
const used = Object.entries({ ...app.dependencies, ...app.devDependencies })
  .filter(([name]) => imports.some((imported) => imported === name || imported.startsWith(`${name}/`)));

writeFileSync(path.join(outDir, 'package.json'), JSON.stringify({
  name: 'seenroom-functions',
  version: app.version,
  private: true,
  type: 'module',
  main: 'index.js',
  dependencies: Object.fromEntries(used),
}, null, 2));

console.log(`Built the Functions in ${outDir}.`);
