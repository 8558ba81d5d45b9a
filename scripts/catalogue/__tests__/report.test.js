import { faultLines, summaryLines } from '../report.js';

test('the summary adds up the shows that were imported', () => {
  expect(summaryLines([
    { status: 'added', tally: { added: 1200, changed: 0, retired: 0, unchanged: 0 } },
    { status: 'changed', tally: { added: 1, changed: 2, retired: 3, unchanged: 40 } },
    { status: 'stopped', faults: ['list.csv:2: The title is missing.'] },
  ])).toEqual([
    'Shows: 1 added, 1 changed, 0 unchanged.',
    'Episodes: 1,201 added, 2 changed, 3 retired, 40 unchanged.',
  ]);
});

test('a show with a fault on every row does not crowd out the next', () => {
  const faults = Array.from({ length: 500 }, (_, index) => `list.csv:${index + 2}: The title is missing.`);

  const lines = faultLines([{ title: 'Harbour Lights', faults }, { faults: ['gone.csv: There is no such file.'] }]);

  expect(lines.slice(0, 2)).toEqual(['Stopped "Harbour Lights":', '  list.csv:2: The title is missing.']);
  expect(lines.slice(11)).toEqual(['  …and 490 more faults.', 'gone.csv: There is no such file.']);
});
