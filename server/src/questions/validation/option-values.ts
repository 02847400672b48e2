import { computePictureKey } from '../../figures/picture-key.js';
import { findDuplicates } from '../../find-duplicates.js';
import { getCorrectOption, type Item } from '../item.js';

/**
 * Removes differences that a reader does not see as one. A space between two
 * digits or two letters is kept: "1 1/2" is not "11/2".
 */
function normalizeValue(text: string): string {
  return text
    .replace(/\p{Cf}|\*\*/gu, '')
    .replace(/−|–(?= ?\d)/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d) (?=[\p{L}%°])| ?([-+×÷=₹]) ?/gu, '$1')
    .trim();
}

export function findRepeatedOption(item: Item): string | null {
  const pictureKeys = item.optionFigures?.map(({ svg }) =>
    computePictureKey(svg),
  );
  return findDuplicates(pictureKeys ?? []).length > 0
    ? 'two options draw the same picture'
    : (findDuplicates(item.options.map(normalizeValue))[0] ?? null);
}

const QUANTITY_PATTERN = /^[-₹]?\d[\d,./ ]*[^\d\s]*$/;
const RESULT_INTRODUCTION_PATTERN =
  /(?:=|\b(?:is|are|be|gets?|gives?|makes?|equals?|to|so) ?)$/i;
const ANSWER_INTRODUCTION_PATTERN = /(?:\banswer(?: is|:)|उत्तर(?: है)?:?) ?$/i;

function normalizeSentence(text: string): string {
  return normalizeValue(text).replace(/(?: ?है)?[.।]?$/, '');
}

function containsValue(text: string, value: string): boolean {
  const listTokens = (source: string) =>
    ` ${source.match(/\d+(?:[.,/]\d+)*|[\p{L}\p{M}]+/gu)?.join(' ') ?? source} `;
  return listTokens(text).includes(listTokens(value));
}

/**
 * Finds a solution that concludes with a wrong option: it calls that option the
 * answer, or its last step arrives at that quantity and never mentions the key.
 */
export function findContradictedKey(item: Item): string | null {
  const key = getCorrectOption(item);
  const lastStep = normalizeSentence(
    item.solution
      .split('\n')
      .at(-1)
      ?.replace(/^\d+\. /, '') ?? '',
  );
  const isConclusion = (value: string) => {
    const introduction = lastStep.slice(0, -value.length);
    const isResult =
      QUANTITY_PATTERN.test(value) &&
      RESULT_INTRODUCTION_PATTERN.test(introduction) &&
      !containsValue(lastStep, normalizeSentence(key)) &&
      !/^check\b/i.test(lastStep);
    return (
      lastStep.endsWith(value) &&
      (isResult || ANSWER_INTRODUCTION_PATTERN.test(introduction))
    );
  };
  const option = item.options.find(
    text =>
      normalizeSentence(text) !== normalizeSentence(key) &&
      isConclusion(normalizeSentence(text)),
  );
  return option === undefined
    ? null
    : `the solution ends in ${JSON.stringify(option)}, but the key is ${JSON.stringify(key)}`;
}
