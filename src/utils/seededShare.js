const mix = (hash, code) => {
  const product = Math.imul(hash ^ code, 0x9e3779b1);
  return product ^ (product >>> 15);
};

// A number from 0 up to 1 that depends only on its arguments, so a cover or a star looks the same on every phone.
const seededShare = (...parts) => {
  const hash = [...parts.join('/')].reduce((soFar, letter) => mix(soFar, letter.codePointAt(0)), 1);
  return (mix(hash, 0) >>> 0) / 2 ** 32;
};

export default seededShare;
