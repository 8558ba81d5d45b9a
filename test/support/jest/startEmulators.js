import { ensureTestEmulators } from '../../../dev/emulators/testEmulators.js';

export default async () => {
  globalThis.emulators = await ensureTestEmulators();
};
