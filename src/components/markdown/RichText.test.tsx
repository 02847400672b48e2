import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { listBrowserOnlyStyles, listTexts } from '../../../test/renderedTree';
import { renderThemed } from '../../../test/renderThemed';
import { RichText } from './RichText';

function renderTexts(kind, markdown) {
  return listTexts(
    renderThemed(<RichText kind={kind} markdown={markdown} />).toJSON(),
  );
}

describe.each(['notes', 'stem', 'explanation'])('%s', kind => {
  test.each([
    'Statement (c) and (r) (tm)',
    '2*3*4',
    '2**3 + 4**2',
    'x**2 + y**2',
    '(a + b)**2 and (a - b)**2',
    'She _____ to school and _____ home.',
    '_____',
    '***',
    'x < 5 and y > 2',
    '<b>Ria</b>',
    '&amp; &lt;',
    '[a](b) ![c](d) `e` ~~f~~',
    'a\\b \\* "c" -- d...',
    '    indented',
    '> 90°',
    '>= 5',
    '12.',
    '-5 + 3',
    'A | B',
  ])('shows %s as written', markdown => {
    expect(renderTexts(kind, markdown)).toEqual([markdown.trim()]);
  });
});

test('a line of symbols between two words is shown as written', () => {
  const symbols = fc.string({
    unit: fc.constantFrom(...'_<>&;#[]()`~!\\"\'-+=|. 1xक'),
    maxLength: 20,
  });
  fc.assert(
    fc.property(symbols, text => {
      expect(renderTexts('notes', `a ${text} b`)).toEqual([`a ${text} b`]);
    }),
  );
});

test('a bold pair is drawn in another font, without its markers', () => {
  expect(renderTexts('stem', 'Which is **not** prime?')).toEqual([
    'Which is not prime?',
  ]);
  expect(screen.getByText('not')).toHaveStyle({
    fontFamily: expect.stringMatching(/Bold|Black/),
  });
});

test('statements stay on their own lines', () => {
  expect(renderTexts('stem', '**I:** one\n**II:** two')).toEqual([
    'I: one',
    'II: two',
  ]);
});

test('trailing spaces do not join two lines', () => {
  expect(renderTexts('explanation', 'one  \ntwo').join('\n')).toBe('one\ntwo');
});

test('steps keep their starting number', () => {
  expect(renderTexts('explanation', '3. Add\n4. Divide')).toEqual([
    '3',
    'Add',
    '4',
    'Divide',
  ]);
});

test('an operator that opens a line is not replaced by a bullet', () => {
  expect(renderTexts('stem', '+ means ×')).toEqual(['+', 'means ×']);
});

test.each(['> A crow was thirsty.', '> 1947 was a long year.'])(
  'the passage %s is set apart from its question',
  passage => {
    expect(renderTexts('stem', `${passage}\n\nWhy?`)).toEqual([
      passage.slice(2),
      'Why?',
    ]);
  },
);

test('a passage may open with a number on its own line', () => {
  expect(renderTexts('stem', '> 1947\n> A long year.')).toEqual([
    '1947\nA long year.',
  ]);
});

test.each([
  [100, true],
  [600, false],
])('a table in a width of %i has a scroll hint: %s', (width, hasHint) => {
  renderTexts(
    'stem',
    '| Quadrilateral | Parallelogram |\n| --- | --- |\n| 1 | 2 |',
  );
  fireEvent(screen.getByText('Quadrilateral'), 'layout', {
    nativeEvent: { layout: { width } },
  });
  expect(
    JSON.stringify(screen.toJSON()).includes('Swipe to see the whole table'),
  ).toBe(hasHint);
});

test('a table shows each cell', () => {
  expect(renderTexts('stem', '| A | B |\n| --- | --- |\n| 1 | 2 |')).toEqual([
    'A',
    'B',
    '1',
    '2',
  ]);
});

test.each([
  ['> [!EXAMPLE]\n> Add 2.', ['Worked example', 'Add 2.']],
  ['> [!WARNING] Mind the sign.', ['Watch out', 'Mind the sign.']],
  ['> [!TIP]\n> ध्यान से पढ़ें', ['ओलंपियाड सुझाव', 'ध्यान से पढ़ें']],
])(
  'the callout %j has a title in its own language',
  (markdown, expectedTexts) => {
    expect(renderTexts('notes', markdown)).toEqual(expectedTexts);
  },
);

test('every kind of block has native styles', () => {
  renderTexts(
    'notes',
    '## H\n\n- a\n\n1. b\n\n> c\n\n> [!TIP] d\n\n|a|b|c|d|e|\n|-|-|-|-|-|\n|1|2|3|4|5|',
  );
  expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
});

test.each([
  [200, true],
  [600, false],
])(
  'with %i points of width, the swipe hint of a table is shown: %s',
  (width, isExpected) => {
    renderTexts(
      'stem',
      '| Temperature | Evaporation | Condensation |\n|-|-|-|\n|1|2|3|',
    );
    fireEvent(screen.getByText('Temperature'), 'layout', {
      nativeEvent: { layout: { width } },
    });
    expect(screen.queryByText(/^Swipe/, { hidden: true }) !== null).toBe(
      isExpected,
    );
  },
);

test('a stem is not bold, so that its bold words stand out', () => {
  renderTexts('stem', 'Which is **not** prime?');
  expect(screen.getByText('Which is not prime?')).toHaveStyle({
    fontFamily: 'Nunito-SemiBold',
  });
});
