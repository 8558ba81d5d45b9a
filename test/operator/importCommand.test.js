import emptyProject from './support/emptyProject.js';
import folderWith from './support/folderWith.js';
import importInto from './support/importInto.js';
import npmRun from './support/npmRun.js';
import tvmazeShow from './support/tvmazeShow.js';

const SHEET = 'show,year,season,episode,title,air date,show id\nNight Desk,1998,1,1,First Edition,03/04/1998,nd';

const runImport = (words, files, env) => npmRun('catalogue:import', words, { cwd: folderWith(files), env });

test('paths count from where npm was run, and a run shows progress and ends with its totals', async () => {
  const { projectId, contents } = await emptyProject();
  const files = { 'tv/harbour.json': tvmazeShow(), 'list.csv': SHEET };

  expect(await runImport(['--project', projectId, '--dates', 'day-first', 'tv', 'list.csv'], files)).toEqual({
    exitCode: 0,
    stdout: 'Shows: 2 added, 0 changed, 0 unchanged.\nEpisodes: 7 added, 0 changed, 0 retired, 0 unchanged.\n',
    stderr: expect.stringContaining('100% (7 of 7 episodes)'),
  });
  expect(await contents()).toMatchObject({ 'episodes/csv-nd-S1E1': { showId: 'csv-nd', airDate: '1998-04-03' } });
});

test('a fault fails the run, leaves its show out and lets the others in', async () => {
  const { projectId, contents } = await emptyProject();

  const run = await runImport(['--project', projectId, '.'], { 'harbour.json': tvmazeShow(), 'list.csv': SHEET });

  expect(run).toMatchObject({ exitCode: 1, stdout: expect.stringContaining('Shows: 1 added') });
  expect(run.stderr).toContain('Stopped "Night Desk":\n  list.csv:2: The air date "03/04/1998" could be day-first');
  expect(Object.keys(await contents()).filter((path) => path.includes('csv-'))).toEqual([]);
});

test('retiring half of a show needs --allow-removals', async () => {
  const project = await emptyProject();
  await importInto(project, tvmazeShow({ seasons: [6] }));
  const before = await project.updateTimes();
  const [words, files] = [['--project', project.projectId, '.'], { 'half.json': tvmazeShow({ seasons: [3] }) }];

  expect(await runImport(words, files)).toMatchObject(
    { exitCode: 1, stderr: expect.stringContaining('half.json: This would retire over a fifth of the show') },
  );
  expect(await project.updateTimes()).toEqual(before);

  expect(await runImport([...words, '--allow-removals'], files)).toMatchObject(
    { exitCode: 0, stdout: expect.stringContaining('3 retired') },
  );
});

test('--dry-run lists what it read, with no project', async () => {
  const files = { 'harbour.json': tvmazeShow({ episodes: [{ number: null, airdate: '' }, { number: 1 }] }) };

  const { exitCode, stdout } = await runImport(['--dry-run', '.'], files);

  expect(exitCode).toBe(0);
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Harbour Lights (2021, North One): 1 season, 2 episodes [tvmaze-7]',
    '  S1E1          2021-03-21  Chapter 2 [tvmaze-700002]',
    '  S1 Special    no date     Chapter 1 [tvmaze-700001]',
    'Read 1 show and 2 episodes. Nothing was written.',
  ]);
});

test('a --dry-run that npm took for its own still writes nothing', async () => {
  const { projectId, contents } = await emptyProject();
  const files = { 'harbour.json': tvmazeShow() };

  const run = await runImport(['--project', projectId, '.'], files, { npm_config_dry_run: 'true' });

  expect(run.stdout).toContain('Nothing was written.');
  expect(await contents()).toEqual({});
});

test('nothing in a file or its name steers the terminal', async () => {
  const files = { '\u001B[2J.json': '\u001B]0;title\u0007', 'a.json': tvmazeShow({ name: '\u001B[31mRed\u009B' }) };

  const { stdout, stderr } = await runImport(['--dry-run', '.'], files);

  expect(stderr).toContain('\\u001b[2J.json:1: The JSON is broken');
  expect(stdout + stderr).not.toMatch(/(?!\n)\p{Cc}/u);
});

test.each([
  [['a.json'], 'Give the id of the Firebase project with --project ID.'],
  [['--dry-run'], 'Name at least one file or folder.'],
  [['--dry-run', '--dates', 'british', 'a.json'], '--dates takes day-first or month-first.'],
  [['--dryrun', 'a.json'], "Unknown option '--dryrun'."],
])('%j is answered with the usage', async (words, message) => {
  expect(await runImport(words)).toEqual(
    { exitCode: 2, stdout: '', stderr: expect.stringContaining(`${message}\n\nUsage: npm run catalogue:import`) },
  );
});
