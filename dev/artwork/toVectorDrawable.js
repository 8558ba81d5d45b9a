import { haloStops, placeStar, squarePath, STAR_PATH, STAR_STROKE } from './shapes.js';

const withAlpha = (color, opacity) => `#${Math.round(opacity * 255).toString(16).padStart(2, '0')}${color.slice(1)}`;

const LAYERS = {
  ground: ({ color }, size) => `
    <path android:pathData="${squarePath(size)}" android:fillColor="${color}" />`,

  halo: (halo, size) => {
    const stops = haloStops(halo).map(([offset, opacity]) => `
          <item android:offset="${offset}" android:color="${withAlpha(halo.color, opacity)}" />`);
    return `
    <path android:pathData="${squarePath(size)}">
      <aapt:attr name="android:fillColor">
        <gradient android:type="radial" android:centerX="0" android:centerY="0"
          android:gradientRadius="${halo.radius}">${stops.join('')}
        </gradient>
      </aapt:attr>
    </path>`;
  },

  star: (star) => {
    const { x, y, scale } = placeStar(star);
    return `
    <group android:translateX="${x}" android:translateY="${y}" android:scaleX="${scale}" android:scaleY="${scale}">
      <path android:pathData="${STAR_PATH}"
        android:fillColor="${star.color}" android:strokeColor="${star.color}"
        android:strokeWidth="${STAR_STROKE}" android:strokeLineJoin="round" />
    </group>`;
  },
};

const toVectorDrawable = ({ size, layers }) => {
  const drawn = layers.map((layer) => LAYERS[layer.kind](layer, size));
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn by \`npm run artwork\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
  <group android:translateX="${size / 2}" android:translateY="${size / 2}">${drawn.join('')}
  </group>
</vector>
`;
};

export default toVectorDrawable;
