import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import which from 'which';
import { HOST } from './project.js';

// Its message is one sentence for the developer, and is all that a test runner prints of it.
export class SetupError extends Error {
  stack = this.message;
}

export const isListening = (port) => new Promise((resolve) => {
  const socket = connect(port, HOST);
  socket.once('error', () => resolve(false));
  socket.once('connect', () => {
    socket.destroy();
    resolve(true);
  });
});

export const requireFreePorts = async (ports) => {
  for (const port of ports) {
    if (await isListening(port)) {
      throw new SetupError(
        `Port ${port} is busy: stop the program that uses it, or set SEENROOM_PORT_OFFSET=20 to shift every port.`,
      );
    }
  }
};

export const requireEmulatorTools = () => {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError('The Firebase CLI is not on your PATH: get it with `npm install -g firebase-tools@14`.');
  }
  // macOS has a `java` on the PATH even where no Java is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('The Firestore emulator needs Java: install Java 17 or newer and put `java` on your PATH.');
  }
};

export const findChromium = () => {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    throw new SetupError('Chromium was not found: put `chromium` on your PATH, or set CHROMIUM_PATH to its program.');
  }
  return found;
};
