export interface Figure {
  svg: string;
  /** What a screen reader, the tutor and a solver get: complete, and without the answer. */
  description: string;
}

/** A phone 320 points wide draws this width at 258 points, and `MIN_FONT_SIZE` at 12. */
export const MAX_FIGURE_WIDTH = 300;
export const MIN_FONT_SIZE = 14;
