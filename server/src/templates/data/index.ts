import { averageAchievers } from './average-achievers.js';
import { coordinatePoints } from './coordinate-points.js';
import { barGraph, pictograph } from './count-charts.js';
import { dotPlot } from './dot-plot.js';
import { doubleBarGraph } from './double-bar-graph.js';
import { lineGraph } from './line-graph.js';
import { linearGraph } from './linear-graph.js';
import { pieChart } from './pie-chart.js';
import { probabilityAchievers } from './probability-achievers.js';
import { scaleAchievers } from './scale-achievers.js';
import { spinner } from './spinner.js';

export const dataTemplates = [
  ...averageAchievers,
  coordinatePoints,
  pictograph,
  barGraph,
  dotPlot,
  doubleBarGraph,
  lineGraph,
  linearGraph,
  pieChart,
  ...probabilityAchievers,
  ...scaleAchievers,
  spinner,
];
