import { haloStops, placeStar, squarePath, STAR_PATH, STAR_STROKE } from './shapes.js';

const LAYERS = {
  ground: ({ color }, size) => `<path d="${squarePath(size)}" fill="${color}"/>`,

  halo: (halo, size, id) => `
    <radialGradient id="${id}" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="${halo.radius}">
      ${haloStops(halo).map(([offset, opacity]) => (
        `<stop offset="${offset}" stop-color="${halo.color}" stop-opacity="${opacity}"/>`
      )).join('')}
    </radialGradient>
    <path d="${squarePath(size)}" fill="url(#${id})"/>`,

  star: (star) => {
    const { x, y, scale } = placeStar(star);
    return `
      <path d="${STAR_PATH}" transform="translate(${x} ${y}) scale(${scale})"
        fill="${star.color}" stroke="${star.color}" stroke-width="${STAR_STROKE}" stroke-linejoin="round"/>`;
  },
};

const toSvg = ({ size, layers }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    ${layers.map((layer, index) => LAYERS[layer.kind](layer, size, `layer${index}`)).join('')}
  </svg>`;

export default toSvg;
