import { getCorrectOption, type Item } from '../../src/questions/item.js';
import type { Fact } from './sources.js';
import { splitSteps } from './steps.js';
import { containsPhrase, removeBold } from './text.js';

const MAX_QUESTION_LENGTH = 200;
const MAX_OPTION_LENGTH = 40;

// Such a stem picks from the options, unless the stem lists the candidates itself.
const CHOICE_PATTERN =
  /\bwhich (?:\S+ )?(?:of|one|sentence|word|pair|statement|example|group|set|list|phrase|line|fact|action)s?\b|\b(?:which (?:is|are)|choose|pick|of these|the following|best|could|cannot|not|odd one)\b|(?:कौन-स[ाीे]|किस) (?:वाक्य|शब्द|जोड़|पंक्ति|समूह|विकल्प|युग्म)|किसमें|इनमें|निम्न|चुनिए|नहीं है\?/i;
const OPTION_REFERENCE_PATTERN =
  /\b(?:options?|choices?|others?|the rest|three (?:words|sentences))\b|विकल्प|बाकी|बाक़ी|शेष|अन्य|तीनों/i;

function toFact(seed: Item): Fact | null {
  const { stem, options } = seed;
  const answer = getCorrectOption(seed);
  const hiddenOptions = options.filter(
    option => option !== answer && !containsPhrase(stem, option),
  );
  const isSelfContained =
    !stem.includes('\n') &&
    (stem.includes('___') ||
      !CHOICE_PATTERN.test(stem) ||
      options.every(option => containsPhrase(stem, option)));
  const isShort =
    stem.length <= MAX_QUESTION_LENGTH &&
    options.every(
      option => option.length <= MAX_OPTION_LENGTH && !option.includes(';'),
    );
  const listCitedOptions = (text: string) =>
    hiddenOptions.filter(option => containsPhrase(text, option));
  const explanation = splitSteps(seed.solution).join(' ');
  // A calculation may pass through a number that is also a distractor.
  const citesHiddenOption =
    OPTION_REFERENCE_PATTERN.test(explanation) ||
    listCitedOptions(explanation).some(option => !/\d/.test(option));
  const distractors = options
    .filter(option => option !== answer)
    .flatMap(option => {
      const mistake = seed.commonMistakes.find(
        text =>
          containsPhrase(text, option) &&
          listCitedOptions(text).every(cited => cited === option),
      );
      return mistake ? [{ option, mistake }] : [];
    });
  return isSelfContained &&
    isShort &&
    !citesHiddenOption &&
    distractors.length > 0
    ? {
        kind: 'seed',
        question: removeBold(stem),
        answer,
        distractors,
        explanation,
      }
    : null;
}

/** Keeps the seeds whose stem and solution make sense without their own options. */
export function extractSeedFacts(seeds: Item[]): Fact[] {
  return seeds.flatMap(seed => toFact(seed) ?? []);
}
