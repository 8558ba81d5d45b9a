import { ALLOWED, REFUSED } from '../../support/outcomes.js';
import isNoticed from '../isNoticed.js';

const MUTANT = { rules: 'weakened', before: 'text.size() <= 10', after: 'true', collections: new Set(['posts']) };

const caseOf = (title, path, outcome = REFUSED) => ({ title, outcome, request: { reads: [], writes: [path] } });

const FAR = caseOf('cannot write a like with text', 'likes/1');
const NEAR = caseOf('cannot delete a post', 'posts/1');
const NEAREST = caseOf('cannot write a long text', 'rooms/1/posts/1');
const PERMITTED = caseOf('can write a short text', 'posts/1', ALLOWED);
const CASES = [PERMITTED, FAR, NEAR, NEAREST];

const projectAllowing = (...allowed) => ({
  replaceRules: jest.fn(async () => {}),
  attempt: jest.fn(async (testCase) => (allowed.includes(testCase) ? ALLOWED : REFUSED)),
});

describe('isNoticed', () => {
  it('tries the likeliest refusals first, and stops at the first that gets through', async () => {
    const project = projectAllowing(NEAR, FAR);

    expect(await isNoticed(MUTANT, CASES, project)).toBe(true);
    expect(project.replaceRules).toHaveBeenCalledWith('weakened');
    expect(project.attempt.mock.calls).toEqual([[NEAREST], [NEAR]]);
  });

  it('goes on to the unlikely refusals', async () => {
    expect(await isNoticed(MUTANT, CASES, projectAllowing(FAR))).toBe(true);
  });

  it('does not count a mutant that changes no outcome', async () => {
    expect(await isNoticed(MUTANT, CASES, projectAllowing(PERMITTED))).toBe(false);
  });

  it('does not count a mutant that only refuses what should be allowed', async () => {
    expect(await isNoticed(MUTANT, CASES, projectAllowing())).toBe(false);
  });

  it('rejects when the mutant does not compile', async () => {
    const project = projectAllowing(NEAREST);
    project.replaceRules.mockRejectedValue(new Error('Error compiling rules'));

    await expect(isNoticed(MUTANT, CASES, project)).rejects.toThrow('Error compiling rules');
  });
});
