import { crashSchema, describeCrash } from '../crashes.js';

test('a crash keeps its frames, without their folders or any line of the message', () => {
  const error = new TypeError('The butler\n    at didIt (spoiler.js:1:1)');
  error.stack = [
    `TypeError: ${error.message}`,
    '    at MessageRow (address at /Users/ann/Seenroom.app/main.jsbundle:1:2048)',
    '    at apply (native)',
    '    at anonymous (address at index.android.bundle:1:99)',
    '    at http://localhost:5173/assets/index.js?t=1:7:8',
  ].join('\n');

  expect(describeCrash(error, '1.0.0')).toEqual({
    name: 'TypeError',
    frames: ['MessageRow main.jsbundle:1:2048', 'anonymous index.android.bundle:1:99', 'anonymous index.js:7:8'],
    version: '1.0.0',
  });
});

test.each([['A thrown sentence'], [null], [Object.assign(new Error(), { name: 'A thrown sentence' })]])(
  'throwing %p still makes a crash that the server takes, with no text in it',
  (thrown) => {
    expect(JSON.stringify(crashSchema.parse(describeCrash(thrown, '1.0.0')))).not.toContain('sentence');
  },
);
