import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { FRACTIONS } from '../../../test/builders';
import { listBrowserOnlyStyles } from '../../../test/renderedTree';
import { renderThemed } from '../../../test/renderThemed';
import { joinExpressions } from '../../utils/text';
import { splitWords } from './fractions';
import { FractionScope } from './InlineText';
import { RichText } from './RichText';

/** Writes a stacked fraction as [3|4]. */
function listWords(line) {
  return splitWords([{ text: joinExpressions(line) }]).map(word =>
    word
      .map(({ text, denominator }) =>
        denominator ? `[${text}|${denominator}]` : text,
      )
      .join(''),
  );
}

function renderStem(chapterId, markdown) {
  renderThemed(
    <FractionScope chapterId={chapterId}>
      <RichText kind="stem" markdown={markdown} />
    </FractionScope>,
  );
}

test.each([
  ['Add 3/8 and 1/4.', ['Add', '[3|8]', 'and', '[1|4].']],
  ['(−2/3)²', ['(−[2|3])²']],
  ['(4/9) + (3/8)', ['[4|9]', '+', '[3|8]']],
  ['1 + (2/3)²', ['1', '+', '([2|3])²']],
  ['3(1/2) + 1', ['3([1|2])', '+', '1']],
  ['half (1/2) of', ['half', '([1|2])', 'of']],
  ['1/2+1/3', ['[1|2]+[1|3]']],
  ['2 3/4 kg', ['2[3|4]\u00A0kg']],
])('%s is stacked', (line, expectedWords) => {
  expect(listWords(line)).toEqual(expectedWords);
});

test.each([
  '15/8/1947',
  '08/2024',
  '0.5/2',
  '1/2.5',
  '1,000/8',
  '1/1,000',
  '1/5³',
  '2^1/2',
  '√3/2',
  '1/2x',
  'x2/3',
  'km/h',
])('%s stays as written', line => {
  expect(listWords(line)).toEqual([line]);
});

test('no character but a space is lost', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'120/ .,x(') }), line => {
      const restoredLine = listWords(line)
        .join('')
        .replace(/\[(\d+)\|(\d+)\]/g, '$1/$2');
      expect(restoredLine.replace(/\s/g, '')).toBe(line.replace(/\s/g, ''));
    }),
  );
});

test('a screen reader gets a stacked paragraph as one sentence', () => {
  renderStem(FRACTIONS, 'What is **3/8** of 16?');
  expect(screen.getByLabelText('What is 3/8 of 16?')).toBeOnTheScreen();
  expect(screen.getByText('8', { hidden: true })).toHaveStyle({
    fontFamily: 'Nunito-ExtraBold',
  });
  expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
});

test('English keeps its slashes', () => {
  renderStem('english-7-comprehension', 'Open 24/7');
  expect(screen.getByText('Open 24/7')).toBeOnTheScreen();
});

test.each([
  ['1. 5/8 of 400 is 250.', 1],
  ['1. Take 5/8 of 400.', 0],
])('"%s" has %i zero-width baseline anchors', (markdown, expectedCount) => {
  renderStem(FRACTIONS, markdown);
  expect(screen.queryAllByText('\u200B', { hidden: true })).toHaveLength(
    expectedCount,
  );
});
