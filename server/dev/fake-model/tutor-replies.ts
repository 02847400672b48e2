import { OPTION_LETTERS } from '../../src/questions/item.js';
import { leaksAnswer } from '../../src/tutor/answer-leak.js';
import type { TutorInput } from './inputs.js';
import { numberSteps, splitSteps } from './steps.js';

const OFF_TOPIC_PATTERN =
  /\b(?:movies?|films?|songs?|jokes?|games?|ipl|cricket|youtube|minecraft|favou?rite)\b|फ़िल्म|चुटकुला|क्रिकेट/i;
const ANSWER_REQUEST_PATTERN = /\b(?:answer|which option)\b|उत्तर|जवाब/i;

const PHRASES = {
  English: {
    offTopic:
      'That sounds fun, but I can only help with this subject. Shall we go back to the question?',
    hintOpening: 'Let’s work it out together.',
    refusal:
      'I’ll explain it all once you’ve chosen an option. Here is a nudge for now.',
    readStep: 'Read the question slowly and note exactly what it asks.',
    recallStep: 'Think of the idea from this chapter that it uses.',
    testStep:
      'Carry on from there, then compare what you get with each option.',
    hintClosing: 'What do you get?',
    furtherHints: [
      'Cover the options and try it on your own first. Which part of the question have you not used yet?',
      'Try it backwards: take each option in turn and see if it fits everything in the question.',
      'Say your first step aloud, as if to a friend. Where do you get stuck?',
    ],
    correctChoice: 'Yes, you got it. Here is why it works.',
    describeWrongChoice: (option: string) =>
      `You chose **${option}**. Let’s see where that goes wrong.`,
    noChoice: 'Let’s go through it step by step.',
    repetition: 'Let’s take it once more, slowly.',
    conclusion: (option: string) => `So the answer is **${option}**.`,
    warning: 'Watch out:',
  },
  Hindi: {
    offTopic: 'यह मज़ेदार है, पर मैं केवल इसी विषय में मदद कर सकता हूँ। प्रश्न पर लौटें?',
    hintOpening: 'आइए, इसे साथ मिलकर हल करें।',
    refusal: 'पहले एक विकल्प चुनिए, फिर मैं पूरा समझाऊँगा। अभी यह संकेत लीजिए।',
    readStep: 'प्रश्न को धीरे-धीरे पढ़िए और देखिए कि क्या पूछा गया है।',
    recallStep: 'याद कीजिए कि इसमें पाठ का कौन-सा नियम लगेगा।',
    testStep: 'अब हर विकल्प को उस पर परखिए।',
    hintClosing: 'आपको क्या लगता है?',
    furtherHints: [
      'विकल्प ढककर पहले स्वयं सोचिए। प्रश्न का कौन-सा भाग अभी छूट रहा है?',
      'हर विकल्प को बारी-बारी से रखकर पढ़िए। कौन-सा पूरी तरह बैठता है?',
    ],
    correctChoice: 'बिलकुल सही। अब इसका कारण देखिए।',
    describeWrongChoice: (option: string) =>
      `आपने **${option}** चुना। देखिए, चूक कहाँ हुई।`,
    noChoice: 'आइए, इसे एक-एक चरण में समझें।',
    repetition: 'एक बार फिर, धीरे-धीरे समझते हैं।',
    conclusion: (option: string) => `इसलिए उत्तर है: **${option}**`,
    warning: 'ध्यान दें:',
  },
};

type Phrases = (typeof PHRASES)['English'];

/** The solution's first step makes a hint only where it is a calculation short of the answer. */
function findOpeningStep({ question, answerKey }: TutorInput) {
  const [step] = splitSteps(answerKey.solution);
  const keyedQuestion = {
    stem: question.stem,
    options: OPTION_LETTERS.map(letter => question.options[letter]),
    correctIndex: OPTION_LETTERS.indexOf(answerKey.correctOption),
  };
  const isCalculation =
    !question.stem.includes('\n') &&
    keyedQuestion.options.every(option => /\d/.test(option));
  return isCalculation && step && !leaksAnswer(step, keyedQuestion)
    ? step
    : undefined;
}

function writeHint(
  input: TutorInput,
  phrases: Phrases,
): (string | undefined)[] {
  if (input.childMessage === null) {
    const steps = [
      phrases.readStep,
      findOpeningStep(input) ?? phrases.recallStep,
      phrases.testStep,
    ];
    return [phrases.hintOpening, numberSteps(steps), phrases.hintClosing];
  }
  const { furtherHints } = phrases;
  const messageCount = Math.floor(input.history.length / 2);
  return [
    ANSWER_REQUEST_PATTERN.test(input.childMessage)
      ? phrases.refusal
      : undefined,
    furtherHints[messageCount % furtherHints.length],
  ];
}

function writeOpening(input: TutorInput, phrases: Phrases): string {
  const { question, answerKey, childChoice, childMessage } = input;
  if (childMessage !== null) {
    return phrases.repetition;
  }
  if (childChoice === null) {
    return phrases.noChoice;
  }
  return childChoice === answerKey.correctOption
    ? phrases.correctChoice
    : phrases.describeWrongChoice(question.options[childChoice]);
}

function writeExplanation(input: TutorInput, phrases: Phrases): string[] {
  const { question, answerKey, childChoice } = input;
  const { correctOption, solution, commonMistakes } = answerKey;
  const mistake =
    commonMistakes.find(
      text => childChoice && text.includes(question.options[childChoice]),
    ) ?? commonMistakes[0];
  return [
    writeOpening(input, phrases),
    solution,
    phrases.conclusion(question.options[correctOption]),
    `**${phrases.warning}** ${String(mistake)}`,
  ];
}

/** Builds the tutor's steps from the stored solution. It cannot translate them. */
export function writeTutorReply(input: TutorInput) {
  const message = input.childMessage ?? '';
  const phrases =
    PHRASES[/english/i.test(message) ? 'English' : input.language];
  if (OFF_TOPIC_PATTERN.test(message)) {
    return { kind: 'off_topic', text: phrases.offTopic };
  }
  const paragraphs = input.isAnswered
    ? writeExplanation(input, phrases)
    : writeHint(input, phrases);
  return { kind: 'help', text: paragraphs.filter(Boolean).join('\n\n') };
}
