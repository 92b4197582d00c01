import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

const filesIn = folder =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .sort();

/** Writes the service worker with the list of built files. Any change to them is a new version. */
export const shellPlugin = () => ({
  name: 'app-shell',
  writeBundle({ dir }) {
    const files = filesIn(dir);
    const hash = createHash('sha256');
    files.forEach(file => hash.update(readFileSync(file)));
    const shell = {
      version: hash.digest('hex').slice(0, 16),
      paths: files.map(file =>
        `/${relative(dir, file).replaceAll(sep, '/')}`.replace(
          '/index.html',
          '/',
        ),
      ),
    };
    const worker = readFileSync(
      new URL('serviceWorker.js', import.meta.url),
      'utf8',
    );
    writeFileSync(
      join(dir, 'service-worker.js'),
      `const SHELL = ${JSON.stringify(shell)};\n${worker}`,
    );
  },
});
