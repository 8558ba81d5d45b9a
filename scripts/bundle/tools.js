import { execFile } from 'node:child_process';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');

const folderOf = (name, from) => path.dirname(createRequire(from).resolve(`${name}/package.json`));

const REACT_NATIVE_CLI = path.join(folderOf('react-native', import.meta.url), 'cli.js');

// The compiler that React Native itself depends on, since bytecode runs only on the Hermes it was made for.
const HERMESC = path.join(
  folderOf('hermes-compiler', REACT_NATIVE_CLI),
  'hermesc',
  { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[process.platform],
);

const run = (program, args) => promisify(execFile)(program, args, { cwd: ROOT });

const fromRoot = (file) => path.relative(ROOT, path.resolve(ROOT, file)).replaceAll(path.sep, '/');

// Bundles as Xcode and Gradle do for a release. `sources` are the files that went in, by their paths from the root.
export const packWithMetro = async (platform) => {
  const folder = path.join(ROOT, 'build', platform);
  const script = path.join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await run(process.execPath, [
    REACT_NATIVE_CLI, 'bundle',
    '--entry-file', 'index.js',
    '--platform', platform,
    '--dev', 'false',
    '--minify', 'false',
    '--bundle-output', script,
    '--sourcemap-output', sourceMap,
    '--assets-dest', folder,
  ]);
  const { sources } = JSON.parse(await readFile(sourceMap, 'utf8'));
  return { script, sources: sources.map(fromRoot) };
};

export const compileWithHermes = async (script) => {
  const bytecode = `${script}.hbc`;
  await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  return bytecode;
};
