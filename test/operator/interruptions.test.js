import emptyProject from './support/emptyProject.js';
import importInto from './support/importInto.js';
import tvmazeShow, { withEpisodes } from './support/tvmazeShow.js';

// Just long enough to need two commits.
const LONG = tvmazeShow({ seasons: [501] });

class Killed extends Error {}

const retitled = (show, word) => withEpisodes(show, (episodes) => (
  episodes.map((episode) => ({ ...episode, name: `${word} ${episode.number}` }))
));

const projectWith = async (...versions) => {
  const project = await emptyProject();
  for (const version of versions) {
    await importInto(project, version);
  }
  return project;
};

const contentsAfter = async (...versions) => (await projectWith(...versions)).contents();

// Runs `interrupt` once, when the import has sent episodes ahead and has yet to commit the show.
const importUntilHalfway = (project, show, interrupt) => {
  let interrupted = false;
  const afterRequest = async () => {
    if (!interrupted && (await project.database.db.doc('unfinishedImports/tvmaze-7').get()).exists) {
      interrupted = true;
      await interrupt();
    }
  };
  return importInto(project, show, { afterRequest });
};

const killHalfway = (project, show) => (
  expect(importUntilHalfway(project, show, () => Promise.reject(new Killed()))).rejects.toThrow(Killed)
);

describe('an import that is killed', () => {
  test('shows phones nothing of a new show, and is mended by running it again', async () => {
    const project = await projectWith();
    await killHalfway(project, LONG);
    expect(Object.keys(await project.contents()).filter((path) => path.startsWith('shows/'))).toEqual([]);

    expect(await importInto(project, LONG)).toMatchObject([{ status: 'added', tally: { added: 501 } }]);
    expect(await project.contents()).toEqual(await contentsAfter(LONG));
  });

  test.each([
    ['the same file', retitled(LONG, 'Part')],
    ['the file from before', LONG],
  ])('in the middle of a change is mended by %s', async (_, next) => {
    const project = await projectWith(LONG);
    await killHalfway(project, retitled(LONG, 'Part'));

    await importInto(project, next);

    expect(await project.contents()).toEqual(await contentsAfter(next));
  });

  test('leaves no markable episode that the next file lacks', async () => {
    const project = await projectWith();
    await killHalfway(project, LONG);

    await importInto(project, tvmazeShow({ seasons: [2] }));

    const markable = Object.entries(await project.contents()).filter(([, { retired }]) => retired === false);
    expect(markable.map(([path]) => path)).toEqual(['episodes/tvmaze-700001', 'episodes/tvmaze-700002']);
  });
});

describe('of two imports of one show at the same time', () => {
  const OVERTAKEN = [{ status: 'stopped', faults: [expect.stringContaining('Another import changed this show')] }];

  test('the one that read first and commits last stops', async () => {
    const [first, second] = ['First', 'Second'].map((word) => retitled(tvmazeShow(), word));
    const project = await projectWith(tvmazeShow());
    const afterRequest = jest.fn().mockImplementationOnce(() => importInto(project, second));

    expect(await importInto(project, first, { afterRequest })).toMatchObject(OVERTAKEN);
    expect(await project.contents()).toEqual(await contentsAfter(second));
  });

  test('the one that is overtaken halfway stops, and leaves nothing of its own', async () => {
    const second = retitled(LONG, 'Second');
    const project = await projectWith();

    expect(await importUntilHalfway(project, LONG, () => importInto(project, second))).toMatchObject(OVERTAKEN);
    expect(await project.contents()).toEqual(await contentsAfter(second));
  });
});
