import createChime from '../createChime.js';

const holding = (state) => ({ getState: () => state });

// Each arrival is `[seconds, author]`. Returns the seconds at which a sound played.
const soundsFor = (arrivals, { soundsOn = true, inForeground = true } = {}) => {
  const played = [];
  let seconds;
  const hear = createChime({
    uid: 'me',
    platform: { sound: { play: () => played.push(seconds) }, foreground: { current: () => inForeground } },
    settings: holding({ values: { soundsOn } }),
    blocks: holding({ blocked: new Map([['pest', 'pest']]) }),
  }, () => seconds * 1000);
  for (const [at, authorId] of arrivals) {
    seconds = at;
    hear([{ authorId }]);
  }
  return played;
};

test('a burst sounds once, however long it lasts, and the next one sounds again', () => {
  expect(soundsFor([[0, 'ann'], [1, 'bo'], [4, 'ann'], [7, 'bo'], [20, 'ann']])).toEqual([0, 20]);
});

test("the viewer's own messages and those of someone blocked are silent", () => {
  expect(soundsFor([[0, 'me'], [10, 'pest'], [11, 'ann']])).toEqual([11]);
});

test('nothing plays with sounds off or the app in the background', () => {
  expect([{ soundsOn: false }, { inForeground: false }].flatMap((state) => soundsFor([[0, 'ann']], state))).toEqual([]);
});
