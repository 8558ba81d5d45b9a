const BYTES = 12;

// Made on the phone before a request leaves, so that sending it again names the same thing.
const randomId = () => Array.from(
  crypto.getRandomValues(new Uint8Array(BYTES)),
  (byte) => byte.toString(16).padStart(2, '0'),
).join('');

export default randomId;
