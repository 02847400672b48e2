import { turningSeries } from './turning-series.js';

export const figurePatternTemplates = [turningSeries];
