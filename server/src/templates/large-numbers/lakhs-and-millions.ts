import { pickInteger, pickOne } from '../../random.js';
import {
  chooseNumberGrid,
  chooseNumbers,
  getGridErrorSigns,
} from '../choices.js';
import {
  createUnitFormat,
  formatList,
  formatNumber,
  formatRupees,
} from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

const [LAKH, MILLION, CRORE] = [1e5, 1e6, 1e7];
const PROJECTS = [
  { name: 'a new metro station', recipients: 'schools' },
  { name: 'a river bridge', recipients: 'village clinics' },
  { name: 'a solar park', recipients: 'public libraries' },
  { name: 'a sports stadium', recipients: 'sports clubs' },
];
const MILLION_MISTAKE = 'A million is 10 lakh, and a crore is 10 million.';

const formatLakhs = createUnitFormat('lakh');

// A video has 4 crore 7 lakh 25 thousand views. How is that written?
function askForNumeral(context: TemplateContext): Draft {
  const { random } = context;
  const [crores, lakhs, thousands] = [
    pickInteger(2, 48, random),
    pickInteger(2, 9, random),
    pickInteger(2, 9, random),
  ];
  const [croreValue, lakhValue, thousandValue] = [
    crores * CRORE,
    lakhs * LAKH,
    thousands * 1000,
  ];
  const key = croreValue + lakhValue + thousandValue;
  const [croreShift, lakhShift] = getGridErrorSigns(context);
  return {
    stem: `A cricket match was watched by ${crores} crore ${lakhs} lakh ${thousands} thousand people. How is this number written in figures?`,
    choices: chooseNumberGrid(
      context,
      {
        right: croreValue,
        wrong: Math.round(croreValue * 10 ** croreShift),
        mistake: 'A crore has seven zeros. Count the places after the crores.',
      },
      {
        right: lakhValue,
        wrong: Math.round(lakhValue * 10 ** lakhShift),
        mistake: `The lakhs take two places, so ${lakhs} lakh is written 0${lakhs}.`,
      },
      (first, second) => first + second + thousandValue,
    ),
    steps: [
      `The parts are ${formatList([croreValue, lakhValue, thousandValue].map(formatNumber))}.`,
      `They add up to **${formatNumber(key)}**.`,
    ],
  };
}

function pickBudget({ random }: TemplateContext) {
  const crores = pickInteger(2, 9, random);
  const millions = pickInteger(3, crores * 10 - 5, random);
  const project = pickOne(PROJECTS, random);
  const lakhsLeft = (crores * CRORE - millions * MILLION) / LAKH;
  return {
    crores,
    millions,
    project,
    lakhsLeft,
    story: `A state has ₹${crores} crore, and spends ₹${millions} million on the plans for ${project.name}.`,
    working: `${crores} crore is ${crores * 100} lakh, and ${millions} million is ${millions * 10} lakh.`,
  };
}

// ₹12 million of ₹3 crore is spent. How many lakhs are left?
function askForBalance(context: TemplateContext): Draft {
  const { crores, millions, lakhsLeft, story, working } = pickBudget(context);
  return {
    stem: `${story} How much is left?`,
    choices: chooseNumbers(
      context,
      lakhsLeft,
      [
        [crores * 100 - millions, 'A million is 10 lakh, not 1 lakh.'],
        [
          lakhsLeft / 10,
          `${lakhsLeft / 10} million are left. ${MILLION_MISTAKE}`,
        ],
        [
          lakhsLeft * 10,
          'A crore is 100 lakh and a million is 10 lakh, not ten times as many.',
        ],
        [
          crores * 100 + millions * 10,
          'What is spent is taken away, not added.',
        ],
      ],
      {
        format: value => `₹${formatLakhs(value)}`,
        step: 10,
        explainNearMiss: value =>
          `That would be left after spending ₹${formatNumber(crores * 10 - value / 10)} million.`,
      },
    ),
    steps: [
      working,
      `${crores * 100} − ${millions * 10} = ${lakhsLeft}, so **₹${lakhsLeft} lakh** is left.`,
    ],
  };
}

// ₹12 million of ₹3 crore is spent. How many grants of ₹2,50,000 does the rest give?
function askForGrantCount(context: TemplateContext): Draft {
  const { crores, millions, project, lakhsLeft, story, working } =
    pickBudget(context);
  const grant = pickOne(
    [50_000, 125_000, 200_000, 250_000, 500_000],
    context.random,
  );
  const [count, perMillion] = [(lakhsLeft * LAKH) / grant, MILLION / grant];
  return {
    stem: `${story} The rest goes to ${project.recipients}, which get ${formatRupees(grant)} each. How many ${project.recipients} get money?`,
    choices: chooseNumbers(
      context,
      count,
      [
        [
          count / 10,
          `That shares out only a tenth of the rest. ${MILLION_MISTAKE}`,
        ],
        [count * 10, `That needs ten times the money. ${MILLION_MISTAKE}`],
        [
          (crores * CRORE) / grant,
          `The ₹${millions} million that was spent cannot be shared.`,
        ],
        [
          millions * perMillion,
          'That shares the money which was spent, not the rest.',
        ],
      ],
      {
        step: perMillion,
        explainNearMiss: value =>
          `That many would need ${formatRupees(value * grant)}.`,
      },
    ),
    steps: [
      working,
      `So ${lakhsLeft} lakh, or ${formatRupees(lakhsLeft * LAKH)}, is left.`,
      `${formatNumber(lakhsLeft * LAKH)} ÷ ${formatNumber(grant)} = **${formatNumber(count)}**.`,
    ],
  };
}

export const lakhsAndMillions: Template = {
  id: 'lakhs-and-millions',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: {
    'math-6-large-numbers': 'place-value',
    'math-7-1-1': 'indian-international',
  },
  ...dispatchByDifficulty({
    easy: askForNumeral,
    medium: askForBalance,
    hard: askForGrantCount,
  }),
};
