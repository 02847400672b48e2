import { clockImage } from './clock-image.js';
import { figureImages } from './figure-images.js';
import { paperCutting } from './paper-cutting.js';
import { transparentSheet } from './transparent-sheet.js';
import { wordImage } from './word-image.js';

export const imageFoldingTemplates = [
  clockImage,
  ...figureImages,
  paperCutting,
  transparentSheet,
  wordImage,
];
