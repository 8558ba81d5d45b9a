import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { closeLater } from '../../support/opened.js';

// A temporary folder that holds `{ name: content }`. Anything but text or bytes is written as JSON.
const folderWith = (files = {}) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'seenroom-'));
  closeLater(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content));
  }
  return folder;
};

export default folderWith;
