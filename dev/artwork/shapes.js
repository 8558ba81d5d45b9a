import { STAR_OUTLINE } from '../../src/styles/stars.js';

// The app's Star draws the outline in a box of 24, a little below its middle, and rounds it with a stroke.
const STAR_BOX = 24;
const STAR_DROP = 0.8;
export const STAR_STROKE = 3;
export const STAR_PATH = `M${STAR_OUTLINE.replaceAll(' ', ' L')} Z`;

const rounded = (number) => Number(number.toFixed(3));

export const placeStar = ({ x, y, size }) => {
  const scale = size / STAR_BOX;
  return { x, y: rounded(y + STAR_DROP * scale), scale: rounded(scale) };
};

export const squarePath = (size) => `M${-size / 2},${-size / 2} h${size} v${size} h${-size} Z`;

// Pairs of offset and opacity, which fade as the app's Halo does.
export const haloStops = ({ strength }) => [[0, strength], [0.55, strength / 3], [1, 0]];
