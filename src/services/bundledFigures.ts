import type { FigureFiles } from './types';

declare const require: {
  context(
    directory: string,
    isRecursive: boolean,
    filter: RegExp,
  ): (key: string) => string;
};

/** Metro bundles every SVG file of the notes, and evaluates each when it is first read. */
export const bundledFigures: FigureFiles = {
  readSvg(file) {
    const loadSvg = require.context(
      '../../content/figures/notes',
      true,
      /\.svg$/,
    );
    return loadSvg(file.replace(/^notes\//, './'));
  },
};
