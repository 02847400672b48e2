import { cardShadow } from './card-shadow.js';
import { foodWeb } from './food-web.js';
import { journeyGraph } from './journey-graph.js';
import { lampCircuit } from './lamp-circuit.js';
import { magnetRow } from './magnet-row.js';
import { netForce } from './net-force.js';
import { reflectedRay } from './reflected-ray.js';
import { scaleReadings } from './scale-readings.js';

export const scienceTemplates = [
  cardShadow,
  foodWeb,
  journeyGraph,
  lampCircuit,
  magnetRow,
  netForce,
  reflectedRay,
  ...scaleReadings,
];
