import { findChromium } from '../../../dev/emulators/prerequisites.js';

export const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });
