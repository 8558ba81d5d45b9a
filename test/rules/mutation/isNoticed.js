import { ALLOWED, REFUSED } from '../support/outcomes.js';

const SAME_COLLECTION = 100;

const wordsIn = (text) => new Set(text.toLowerCase().match(/\w+/g));

const likeliestFirst = (cases, { before, after, collections }) => {
  const clues = wordsIn(`${before} ${after}`);
  const likelihood = ({ title, request: { reads, writes } }) => {
    const isNearby = [...reads, ...writes].some((path) => path.split('/').some((name) => collections.has(name)));
    return (isNearby ? SAME_COLLECTION : 0) + [...wordsIn(title)].filter((word) => clues.has(word)).length;
  };
  return cases
    .map((testCase) => ({ testCase, score: likelihood(testCase) }))
    .sort((a, b) => b.score - a.score)
    .map(({ testCase }) => testCase);
};

// A mutant is noticed only when it lets through a request that must be refused. One that merely breaks the rules
// proves nothing about the tests, and one that does not compile rejects.
const isNoticed = async (mutant, cases, project) => {
  await project.replaceRules(mutant.rules);
  for (const testCase of likeliestFirst(cases.filter(({ outcome }) => outcome === REFUSED), mutant)) {
    if (await project.attempt(testCase) === ALLOWED) {
      return true;
    }
  }
  return false;
};

export default isNoticed;
