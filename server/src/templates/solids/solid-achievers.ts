import { pickInteger } from '../../random.js';
import { composeAchievers, type PartBuilder } from '../composers.js';
import { formatNumber } from '../numbers.js';

const buildPrismEdges: PartBuilder = ({ random }) => {
  const count = pickInteger(5, 12, random);
  const right = formatNumber(3 * count);
  return {
    subject: `The number of edges of a prism with ${2 * count} vertices`,
    right,
    wrong: formatNumber(2 * count),
    working: `Each end has ${count} sides, and 3 × ${count} = ${right}.`,
    mistake: 'The edges that join the two ends count too.',
  };
};

const buildPyramidEdges: PartBuilder = ({ random }) => {
  const count = pickInteger(5, 12, random);
  const right = formatNumber(2 * count);
  return {
    subject: `The number of edges of a pyramid with ${count + 1} faces`,
    right,
    wrong: formatNumber(2 * count + 2),
    working: `The base has ${count} sides, and 2 × ${count} = ${right}.`,
    mistake:
      'One of the faces is the base, so it has one side fewer than there are faces.',
  };
};

const buildPrismFaces: PartBuilder = ({ random }) => {
  const count = pickInteger(4, 12, random);
  const right = formatNumber(count + 2);
  return {
    subject: `The number of faces of a prism with ${3 * count} edges`,
    right,
    wrong: formatNumber(count + 1),
    working: `Each end has ${count} sides, and ${count} + 2 = ${right}.`,
    mistake: 'A prism has two ends, not one.',
  };
};

const buildPyramidVertices: PartBuilder = ({ random }) => {
  const count = pickInteger(4, 12, random);
  const right = formatNumber(count + 1);
  return {
    subject: `The number of vertices of a pyramid with ${2 * count} edges`,
    right,
    wrong: formatNumber(count + 2),
    working: `The base has ${count} sides, and ${count} + 1 = ${right}.`,
    mistake: 'A pyramid has only one vertex besides those of its base.',
  };
};

const buildCubeVolume: PartBuilder = ({ random }) => {
  const edge = pickInteger(5, 9, random);
  const right = formatNumber(edge ** 3);
  return {
    subject: `The volume in cm³ of a cube with a surface area of ${6 * edge ** 2} cm²`,
    right,
    wrong: formatNumber(6 * edge ** 2),
    working: `Each face is ${edge ** 2} cm², so the edge is ${edge} cm, and ${edge}³ = ${right}.`,
    mistake: 'The volume is the cube of the edge, not the surface area.',
  };
};

const buildCapacity: PartBuilder = ({ random }) => {
  const [length, breadth, height] = [
    pickInteger(4, 6, random),
    pickInteger(2, 4, random),
    pickInteger(2, 4, random),
  ];
  const litres = length * breadth * height;
  const right = formatNumber(litres);
  return {
    subject: `The capacity in litres of a tank ${10 * length} cm by ${10 * breadth} cm by ${10 * height} cm`,
    right,
    wrong: formatNumber(10 * litres),
    working: `${formatNumber(1000 * litres)} ÷ 1,000 = ${right}.`,
    mistake: 'One litre is 1,000 cm³, not 100 cm³.',
  };
};

const buildRecasting: PartBuilder = ({ random }) => {
  const [edge, ratio] = [pickInteger(2, 5, random), pickInteger(3, 6, random)];
  const right = formatNumber(ratio ** 3);
  return {
    subject: `The number of ${edge} cm cubes that can be cast from one ${edge * ratio} cm cube`,
    right,
    wrong: formatNumber(ratio ** 2),
    working: `${ratio} fit along each edge, and ${ratio}³ = ${right}.`,
    mistake: 'Count every layer of small cubes, not just one.',
  };
};

const buildJoinedCubes: PartBuilder = ({ random }) => {
  const [count, edge] = [pickInteger(2, 4, random), pickInteger(2, 6, random)];
  const right = formatNumber((4 * count + 2) * edge ** 2);
  return {
    subject: `The surface area in cm² of a row of ${count} joined cubes of edge ${edge} cm`,
    right,
    wrong: formatNumber(6 * count * edge ** 2),
    working: `${4 * count + 2} faces show, and ${4 * count + 2} × ${edge ** 2} = ${right}.`,
    mistake: 'Each join hides two faces.',
  };
};

export const solidAchievers = [
  ...composeAchievers(
    {
      id: 'prisms-and-pyramids',
      topicIdsByChapterId: {
        'math-6-shapes': 'solids',
        'math-7-symmetry-solids': 'faces-edges',
        'math-8-2-4': 'faces-edges',
      },
    },
    [buildPrismEdges, buildPyramidEdges, buildPrismFaces, buildPyramidVertices],
  ),
  ...composeAchievers(
    {
      id: 'volume-and-capacity',
      topicIdsByChapterId: { 'math-8-surface-volume': 'capacity' },
    },
    [buildCubeVolume, buildCapacity, buildRecasting, buildJoinedCubes],
  ),
];
