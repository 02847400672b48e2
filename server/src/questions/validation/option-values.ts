import { computePictureKey } from '../../figures/picture-key.js';
import { findDuplicates } from '../../find-duplicates.js';
import { getCorrectOption, type Item } from '../item.js';
import { normalizeText } from '../normalize.js';

export function findRepeatedOption(item: Item): string | null {
  const pictureKeys = item.optionFigures?.map(({ svg }) =>
    computePictureKey(svg),
  );
  return findDuplicates(pictureKeys ?? []).length > 0
    ? 'two options draw the same picture'
    : (findDuplicates(item.options.map(normalizeText))[0] ?? null);
}

// These match normalised text, which has one space between tokens.
const QUANTITY_PATTERN = /^(?:[-₹] )?\d[\d,./ ]*(?:[^\d\s]+ ?){0,2}$/;
const RESULT_INTRODUCTION_PATTERN =
  /(?:=|\b(?:is|are|be|gets?|gives?|makes?|equals?|to|so)) $/i;
const ANSWER_INTRODUCTION_PATTERN =
  /(?:\banswer (?:is|:)|उत्तर(?: है)?(?: :)?) $/i;

function normalizeSentence(text: string): string {
  return normalizeText(text).replace(/(?: है)?(?: [.।])?$/, '');
}

/**
 * Finds a solution that concludes with a wrong option: it calls that option the
 * answer, or its last step arrives at that quantity and never mentions the key.
 */
export function findContradictedKey(item: Item): string | null {
  const key = normalizeSentence(getCorrectOption(item));
  const lastStep = normalizeSentence(
    item.solution
      .split('\n')
      .at(-1)
      ?.replace(/^\d+\. /, '') ?? '',
  );
  const isFinalResult =
    !` ${lastStep} `.includes(` ${key} `) && !/^check\b/i.test(lastStep);
  const isConclusion = (value: string) => {
    const introduction = lastStep.slice(0, -value.length);
    const isResult =
      isFinalResult &&
      QUANTITY_PATTERN.test(value) &&
      RESULT_INTRODUCTION_PATTERN.test(introduction);
    return (
      lastStep.endsWith(value) &&
      (isResult || ANSWER_INTRODUCTION_PATTERN.test(introduction))
    );
  };
  const value = item.options
    .map(normalizeSentence)
    .find(option => option !== key && isConclusion(option));
  return value === undefined
    ? null
    : `the solution ends in "${value}", but the key is "${key}"`;
}
