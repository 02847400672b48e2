import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Jest has no `require.context`, so tests read the same files from disk. */
export const diskFigures = {
  readSvg: (file: string) =>
    readFileSync(path.join(__dirname, '../content/figures', file), 'utf8'),
};
