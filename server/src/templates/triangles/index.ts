import { congruentTriangles } from './congruent-triangles.js';
import { isoscelesAngles } from './isosceles-angles.js';
import { pythagorasAchievers } from './pythagoras-achievers.js';
import { pythagorasFigures } from './pythagoras-figures.js';
import { pythagorasStories } from './pythagoras-stories.js';
import { thirdSide } from './third-side.js';
import { triangleAchievers } from './triangle-achievers.js';
import { triangleAngles } from './triangle-angles.js';
import { triangleTypes } from './triangle-types.js';

export const triangleTemplates = [
  congruentTriangles,
  isoscelesAngles,
  ...pythagorasAchievers,
  pythagorasFigures,
  pythagorasStories,
  thirdSide,
  ...triangleAchievers,
  triangleAngles,
  triangleTypes,
];
