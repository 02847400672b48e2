import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { diskFigures } from '../../../test/diskFigures';
import { listTexts } from '../../../test/renderedTree';
import { renderThemed } from '../../../test/renderThemed';
import { listChapters } from '../../catalog/chapters';
import { loadBundledNotes } from '../../catalog/notes';
import { CLASS_LEVELS } from '../../catalog/rules';
import { SUBJECTS } from '../../catalog/subjects';
import { toPlainPreview } from '../../utils/text';
import { RichText } from './RichText';

const SEED_DIRECTORY = path.join(__dirname, '../../../server/seeds/questions');
const SEED_FILE_NAMES = readdirSync(SEED_DIRECTORY);
const LEFTOVER_MARKUP_PATTERN = /\*\*|\[!|\| ?:?---|^#+ |^\|.*\|$/m;

const BOOKS = CLASS_LEVELS.flatMap(classLevel =>
  SUBJECTS.map(subject => [classLevel, subject]),
);

/** A chapter that templates fill may have no seed file. */
function loadSeedQuestions({ id }) {
  if (!SEED_FILE_NAMES.includes(`${id}.json`)) {
    return [];
  }
  return JSON.parse(
    readFileSync(path.join(SEED_DIRECTORY, `${id}.json`), 'utf8'),
  ).flatMap(entry => entry.questions ?? entry);
}

function extractLetters(text) {
  return text.replace(/\[![A-Z]+\]/g, '').match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** The leftover markup of `markdown` as rendered, and the words that rendering lost. */
function listRenderingFaults(kind, markdown) {
  const { toJSON, unmount } = renderThemed(
    <RichText kind={kind} markdown={markdown} />,
  );
  const texts = listTexts(toJSON());
  unmount();
  const shownText = texts.join('\n');
  return [
    ...texts.filter(text => LEFTOVER_MARKUP_PATTERN.test(text)),
    ...extractLetters(markdown).filter(word => !shownText.includes(word)),
  ];
}

test('the books cover every seed file', () => {
  const fileNames = BOOKS.flatMap(book => listChapters(...book)).map(
    ({ id }) => `${id}.json`,
  );
  expect(fileNames).toEqual(expect.arrayContaining(SEED_FILE_NAMES));
});

describe.each(BOOKS)('Class %i %s', (classLevel, subject) => {
  const chapters = listChapters(classLevel, subject);

  test('notes render whole, without leftover markup', () => {
    expect(
      chapters.flatMap(chapter =>
        listRenderingFaults(
          'notes',
          loadBundledNotes(chapter, diskFigures.readSvg).markdownBlocks.join(
            '\n\n',
          ),
        ),
      ),
    ).toEqual([]);
  });

  test('stems and solutions render whole, without leftover markup', () => {
    expect(
      chapters
        .flatMap(loadSeedQuestions)
        .flatMap(({ stem, solution }) => [
          ...listRenderingFaults('stem', stem),
          ...listRenderingFaults('explanation', solution),
        ]),
    ).toEqual([]);
  });

  test('options, mistakes and previews, which are shown as plain text, are neither empty nor marked up', () => {
    const plainTexts = chapters
      .flatMap(loadSeedQuestions)
      .flatMap(({ stem, options, commonMistakes }) => [
        toPlainPreview(stem),
        ...options,
        ...commonMistakes,
      ]);
    expect(
      plainTexts.filter(
        text => text === '' || LEFTOVER_MARKUP_PATTERN.test(text),
      ),
    ).toEqual([]);
  });
});
