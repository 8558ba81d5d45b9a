import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { SingleBar } from 'cli-progress';
import { SetupError } from '../../dev/emulators/prerequisites.js';
import { ensureTestEmulators } from '../../dev/emulators/testEmulators.js';
import AREAS from './areas.js';
import findMutants from './mutation/findMutants.js';
import isNoticed from './mutation/isNoticed.js';
import openProject from './support/openProject.js';

// Weakens each condition of the rules in turn, in memory, and lists the weakenings that no test notices.

const RULES_FILE = 'firestore.rules';
const CASES = Object.values(AREAS).flat();

// Each lane keeps about one core busy in the emulator, and this process needs its share too.
const LANES = Math.min(4, Math.ceil(availableParallelism() / 2));

const nameOf = ({ line, before, after }) => `${RULES_FILE}:${line}  ${before || '(no rule)'}  →  ${after}`;

// The projects draw from one generator, which ends for all of them as soon as one throws.
const shareOut = async (items, projects, work) => {
  const queue = (function* () {
    yield* items;
  })();
  const lanes = projects.map(async (project) => {
    for (const item of queue) {
      await work(item, project);
    }
  });
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
};

// A case that already fails would seem to notice every mutant.
const requirePassingCases = (projects) => shareOut(CASES, projects, async (testCase, project) => {
  if (await project.attempt(testCase) !== testCase.outcome) {
    throw new SetupError(`The rules fail a test as they stand: fix "${testCase.title}" first.`);
  }
});

const findUnnoticed = async (mutants, projects) => {
  const unnoticed = new Set(mutants);
  const bar = new SingleBar({ format: '{bar} {value}/{total} weakenings tried' });
  bar.start(mutants.length, 0);
  await shareOut(mutants, projects, async (mutant, project) => {
    const noticed = await isNoticed(mutant, CASES, project).catch((cause) => {
      throw new Error(`Could not try ${nameOf(mutant)}`, { cause });
    });
    if (noticed) {
      unnoticed.delete(mutant);
    }
    bar.increment();
  }).finally(() => bar.stop());
  return [...unnoticed];
};

const rules = readFileSync(RULES_FILE, 'utf8');
const mutants = findMutants(rules);
const projects = [];
let emulators;

try {
  emulators = await ensureTestEmulators();
  for (let lane = 1; lane <= LANES; lane += 1) {
    projects.push(await openProject(`demo-seenroom-mutants-${lane}`, rules));
  }
  console.log(`Running ${CASES.length} tests on ${RULES_FILE}, then trying ${mutants.length} weakenings of it.`);
  await requirePassingCases(projects);
  const unnoticed = await findUnnoticed(mutants, projects);
  unnoticed.forEach((mutant) => console.log(nameOf(mutant)));
  console.log(`${unnoticed.length} of ${mutants.length} weakenings went unnoticed.`);
  process.exitCode = unnoticed.length > 0 ? 1 : 0;
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 2;
} finally {
  await Promise.all(projects.map((project) => project.close()));
  await emulators?.stop();
}
