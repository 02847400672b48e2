import { labelOptions, type Item } from './item.js';

type VisibleParts = Pick<
  Item,
  'passage' | 'stem' | 'figure' | 'options' | 'optionFigures'
>;

/** Tells a model how to read the result of `describeQuestion`. */
export const QUESTION_FIELDS_NOTE =
  'A question may have a "passage" that the child reads, and a "figure", which describes a picture that the child sees. With "optionsArePictures", the child sees each option as a picture, and not its description.';

/** What the child sees before answering, for a prompt. A figure is given by its description. */
export function describeQuestion(item: VisibleParts) {
  const { passage, stem, figure, optionFigures } = item;
  return {
    ...(passage && { passage }),
    stem,
    ...(figure && { figure: figure.description }),
    options: labelOptions(item),
    ...(optionFigures && { optionsArePictures: true }),
  };
}
