export default () => globalThis.emulators.stop();
