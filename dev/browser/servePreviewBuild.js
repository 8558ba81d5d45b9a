import { build, preview } from 'vite';
import { TEST_PORT_OFFSET } from '../emulators/testEmulators.js';
import previewConfig from './vite.config.js';

// A production build of the preview on the tests' ports. Resolves to a way to stop serving it.
const servePreviewBuild = async () => {
  const config = previewConfig({ portOffset: TEST_PORT_OFFSET, development: false });
  await build(config);
  const server = await preview(config);
  return () => server.close();
};

export default servePreviewBuild;
