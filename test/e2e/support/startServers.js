import servePreviewBuild from '../../../dev/browser/servePreviewBuild.js';
import { ensureTestEmulators } from '../../../dev/emulators/testEmulators.js';

export default async () => {
  const [emulators, stopPreview] = await Promise.all([ensureTestEmulators(), servePreviewBuild()]);
  return () => Promise.all([emulators.stop(), stopPreview()]);
};
