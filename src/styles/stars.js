import seededShare from '../utils/seededShare.js';
import { STAR_COLORS } from './theme.js';

const CORNERS = 10;

// A five-pointed star of radius 10 around the origin, as SVG points.
export const STAR_OUTLINE = Array.from({ length: CORNERS }, (_, corner) => {
  const radius = corner % 2 === 0 ? 10 : 4.6;
  const angle = (corner / CORNERS) * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
}).join(' ');

// A person's star in one room's sky. `x`, `y` and `weight` run from 0 to 1.
export const starOf = (userId, episodeId) => {
  const share = (aspect) => seededShare(aspect, userId, episodeId);
  return {
    id: userId,
    x: share('x'),
    y: share('y'),
    weight: share('weight'),
    color: STAR_COLORS[Math.floor(share('color') * STAR_COLORS.length)],
  };
};

// A sky that stands for nobody, for decoration. Each star keeps to a strip of its own, so they do not clump.
export const scatterStars = (seed, count) => Array.from({ length: count }, (_, index) => {
  const star = starOf(index, seed);
  return { ...star, x: (index + star.x / 2) / count };
});
