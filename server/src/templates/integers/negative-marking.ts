import { pickInteger } from '../../random.js';
import { chooseNumbers, isPositiveInteger } from '../choices.js';
import { pickName } from '../names.js';
import { formatNumber } from '../numbers.js';
import {
  dispatchByDifficulty,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

function pickQuiz({ random }: TemplateContext) {
  const [reward, penalty] = [
    pickInteger(3, 5, random),
    pickInteger(2, 3, random),
  ];
  const [rightCount, wrongCount] = [
    pickInteger(4, 16, random),
    pickInteger(4, 12, random),
  ];
  return {
    reward,
    penalty,
    rightCount,
    wrongCount,
    name: pickName(random),
    score: reward * rightCount - penalty * wrongCount,
    rules: `A quiz gives ${reward} marks for a right answer and −${penalty} marks for a wrong one.`,
  };
}

// Sana has 12 answers right and 5 wrong. What is the score?
function askForScore(context: TemplateContext): Draft {
  const { reward, penalty, rightCount, wrongCount, name, score, rules } =
    pickQuiz(context);
  const [gained, lost] = [reward * rightCount, penalty * wrongCount];
  return {
    stem: `${rules} ${name} gets ${rightCount} answers right and ${wrongCount} wrong. What is the score?`,
    choices: chooseNumbers(
      context,
      score,
      [
        [
          gained + lost,
          `${wrongCount} × (−${penalty}) is negative, so it lowers the score.`,
        ],
        [gained, 'The wrong answers cost marks too.'],
        [
          gained - wrongCount,
          `Each wrong answer costs ${penalty} marks, not 1.`,
        ],
        [
          reward * (rightCount - wrongCount),
          `A wrong answer costs ${penalty} marks, not ${reward}.`,
        ],
        [
          reward * wrongCount - penalty * rightCount,
          'That swaps the numbers of right and wrong answers.',
        ],
        [
          gained - penalty * (rightCount + wrongCount),
          'Only the wrong answers lose marks.',
        ],
        [rightCount - lost, `Each right answer earns ${reward} marks, not 1.`],
      ],
      { isPlausible: Number.isInteger },
    ),
    steps: [
      `${rightCount} × ${reward} = ${gained}, and ${wrongCount} × (−${penalty}) = −${lost}.`,
      `${gained} + (−${lost}) = **${formatNumber(score)}**.`,
    ],
  };
}

// Sana has 12 answers right, and scores 38. How many are wrong?
function askForWrongCount(context: TemplateContext): Draft {
  const { reward, penalty, rightCount, wrongCount, name, score, rules } =
    pickQuiz(context);
  const gained = reward * rightCount;
  return {
    stem: `${rules} ${name} gets ${rightCount} answers right, and scores ${formatNumber(score)}. How many answers are wrong?`,
    choices: chooseNumbers(
      context,
      wrongCount,
      [
        [
          gained - score,
          `${gained - score} is the number of marks lost, at ${penalty} for each wrong answer.`,
        ],
        [
          Math.round((gained - score) / reward),
          `Divide the lost marks by ${penalty}, not by ${reward}.`,
        ],
        [
          Math.round((gained - score) / (reward + penalty)),
          `The ${gained} marks are for right answers only, so each wrong one takes off just ${penalty}.`,
        ],
        [
          (gained + score) / penalty,
          `The marks lost are the difference between ${gained} and the score, not their sum.`,
        ],
        [
          gained - score - penalty,
          `Divide the lost marks by ${penalty}; do not subtract it.`,
        ],
        [rightCount + wrongCount, 'That is the number of all the answers.'],
        [
          Math.abs(score) / penalty,
          'Divide the marks that are lost, not the score.',
        ],
      ],
      {
        explainNearMiss: value =>
          `That would give a score of ${formatNumber(gained - penalty * value)}.`,
      },
    ),
    steps: [
      `The right answers earn ${gained}, so the wrong ones give ${formatNumber(score)} − ${gained} = −${gained - score}.`,
      `(−${gained - score}) ÷ (−${penalty}) = **${wrongCount}**.`,
    ],
  };
}

// Sana answers all 20 questions, and scores 38. How many are right?
function askForRightCount(context: TemplateContext): Draft {
  const { reward, penalty, rightCount, wrongCount, name, score, rules } =
    pickQuiz(context);
  const total = rightCount + wrongCount;
  return {
    stem: `${rules} ${name} answers all ${total} questions, and scores ${formatNumber(score)}. How many answers are right?`,
    choices: chooseNumbers(
      context,
      rightCount,
      [
        [wrongCount, `${wrongCount} is the number of wrong answers.`],
        [
          Math.round(score / reward),
          'That ignores the marks lost on wrong answers.',
        ],
        [
          total / 2,
          'The numbers of right and wrong answers need not be equal.',
        ],
        [
          Math.round(score / (reward + penalty)),
          `If every answer were wrong, the score would be −${penalty * total}, not 0.`,
        ],
        [
          Math.round((score + penalty * total) / reward),
          'Only the wrong answers lose marks, not all the answers.',
        ],
        [
          Math.round((total + score / reward) / 2),
          `A wrong answer costs ${penalty} marks, not as much as a right one earns.`,
        ],
        [
          score / (reward - penalty),
          'Right and wrong answers do not come in pairs.',
        ],
      ],
      {
        isPlausible: value => isPositiveInteger(value) && value < total,
        explainNearMiss: value =>
          `That would give a score of ${formatNumber(reward * value - penalty * (total - value))}.`,
      },
    ),
    steps: [
      `Full marks are ${total * reward}. Each wrong answer scores ${reward + penalty} less than a right one.`,
      `The score is ${total * reward - score} short, so ${total * reward - score} ÷ ${reward + penalty} = ${wrongCount} are wrong.`,
      `${total} − ${wrongCount} = **${rightCount}** are right.`,
    ],
  };
}

export const negativeMarking: Template = {
  id: 'negative-marking',
  format: 'word_problem',
  hasFigure: false,
  topicIdsByChapterId: { 'math-7-2-2': 'integer-expressions' },
  ...dispatchByDifficulty({
    easy: askForScore,
    medium: askForWrongCount,
    hard: askForRightCount,
  }),
};
