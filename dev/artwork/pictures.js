import { COLORS, STAR_COLORS } from '../../src/styles/theme.js';

// A picture is a square of `size` with `layers`, which are placed from its centre.
const ground = (color) => ({ kind: 'ground', color });
const halo = (color, radius, strength) => ({ kind: 'halo', color, radius, strength });
const star = (color, size, place = {}) => ({ kind: 'star', color, size, x: 0, y: 0, ...place });

const brightStar = (size) => [halo(COLORS.accent, size, 0.4), star(COLORS.accent, size)];

// Android draws an adaptive icon at 108 and shows the middle 72 of it.
const ADAPTIVE_SIZE = 108;
const VISIBLE_SIZE = 72;
const ICON_STAR = 42;

// As large as the star on the app's own first screen, which takes over from it.
const LAUNCH_STAR = 72;
const ANDROID_SPLASH_SIZE = 288;

// Android keeps only the shape of a themed icon or a notification's, and tints it.
const SILHOUETTE = '#ffffff';

const SMALL_STARS = [
  { x: -19, y: -19, size: 7 },
  { x: 21, y: -17, size: 5 },
  { x: 24, y: 13, size: 6 },
  { x: -25, y: 11, size: 4 },
  { x: 11, y: -27, size: 3.5 },
].map(({ size, ...place }, index) => star(STAR_COLORS[index], size, place));

const NIGHT = [ground(COLORS.page), halo(COLORS.dusk, 80, 1)];
const STARS = [...SMALL_STARS, ...brightStar(ICON_STAR)];

const pictures = {
  icon: { size: VISIBLE_SIZE, layers: [...NIGHT, ...STARS] },
  iconBackground: { size: ADAPTIVE_SIZE, layers: NIGHT },
  iconForeground: { size: ADAPTIVE_SIZE, layers: STARS },
  iconMonochrome: { size: ADAPTIVE_SIZE, layers: [star(SILHOUETTE, ICON_STAR)] },
  notification: { size: 24, layers: [star(SILHOUETTE, 23)] },
  iosLaunch: { size: 2 * LAUNCH_STAR, layers: brightStar(LAUNCH_STAR) },
  androidLaunch: { size: ANDROID_SPLASH_SIZE, layers: brightStar(LAUNCH_STAR) },
};

export default pictures;
