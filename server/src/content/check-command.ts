import { runEntry } from '../lifecycle.js';
import { readChapters, readContent, readSeedFiles } from './content-files.js';
import { checkSeedItems } from './seed-standards.js';
import { checkContent } from './standards.js';

await runEntry(async () => {
  const seedPaths = process.argv.slice(2);
  const problems =
    seedPaths.length === 0
      ? checkContent(await readContent())
      : checkSeedItems({
          chapters: await readChapters(),
          seedsByChapterId: await readSeedFiles(seedPaths),
        });

  console.log([...problems, `Problems found: ${problems.length}`].join('\n'));
  process.exitCode = problems.length === 0 ? 0 : 1;
});
