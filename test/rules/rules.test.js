import { readFileSync } from 'node:fs';
import AREAS from './areas.js';
import openProject from './support/openProject.js';

let project;

beforeAll(async () => {
  project = await openProject('demo-seenroom-rules', readFileSync('firestore.rules', 'utf8'));
});

afterAll(() => project.close());

describe.each(Object.entries(AREAS))('%s', (_area, cases) => {
  it.each(cases)('$title', async (testCase) => {
    expect(await project.attempt(testCase)).toBe(testCase.outcome);
  });
});
