import type { Point } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawDot,
  drawLabel,
  drawLine,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne, pickSeveral, shuffleArray } from '../../random.js';
import { chooseGrid, type GridAttribute } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

type Component =
  | { kind: 'lamp'; name: string }
  | { kind: 'cell' | 'wire' | 'open switch' | 'closed switch' };

/** Each branch runs between the same two side wires. The first holds the cell. */
type Branch = Component[];

const WIDTH = 228;
const ROW_PITCH = 54;
const HALF_LENGTHS = {
  lamp: 11,
  cell: 4,
  wire: 0,
  'open switch': 14,
  'closed switch': 14,
};

function drawComponent(
  component: Component,
  [x, y]: Point,
  glowing: string[],
): Drawing {
  const half = HALF_LENGTHS[component.kind];
  const contacts = [drawDot([x - half, y]), drawDot([x + half, y])];
  switch (component.kind) {
    case 'lamp':
      return [
        drawCircle([x, y], half, {
          fill: glowing.includes(component.name) ? PALETTE.glow : PALETTE.white,
        }),
        [-7.5, 7.5].map(rise =>
          drawLine([
            [x - 7.5, y - rise],
            [x + 7.5, y + rise],
          ]),
        ),
        drawLabel([x, y - 22], component.name),
      ];
    case 'cell':
      return [
        drawLine([
          [x - half, y - 14],
          [x - half, y + 14],
        ]),
        drawLine(
          [
            [x + half, y - 7],
            [x + half, y + 7],
          ],
          { strokeWidth: 4 },
        ),
      ];
    case 'open switch':
      return [
        contacts,
        drawLine([
          [x - half, y],
          [x + half - 4, y - 15],
        ]),
      ];
    case 'closed switch':
      return [
        contacts,
        drawLine([
          [x - half, y],
          [x + half, y],
        ]),
      ];
    case 'wire':
      return [];
  }
}

function drawCircuit(branches: Branch[], glowing: string[]): Drawing {
  return branches.map((branch, row) => {
    const y = row * ROW_PITCH;
    const slotWidth = WIDTH / branch.length;
    return [
      row === 0
        ? []
        : [0, WIDTH].map(x =>
            drawLine([
              [x, y - ROW_PITCH],
              [x, y],
            ]),
          ),
      branch.map((component, slot) => {
        const x = (slot + 0.5) * slotWidth;
        const leads = [-1, 1].map(side =>
          drawLine([
            [x + side * HALF_LENGTHS[component.kind], y],
            [x + (side * slotWidth) / 2, y],
          ]),
        );
        return [leads, drawComponent(component, [x, y], glowing)];
      }),
    ];
  });
}

function listLamps(branch: Branch): string[] {
  return branch.flatMap(component =>
    component.kind === 'lamp' ? [component.name] : [],
  );
}

function describeBranch(branch: Branch): string {
  const names = branch
    .filter(({ kind }) => kind !== 'wire')
    .map(component =>
      component.kind === 'lamp'
        ? `lamp ${component.name}`
        : `one ${component.kind}`,
    );
  return formatList(names);
}

function pickBranches({ difficulty, random }: TemplateContext): Branch[] {
  const names = ['S', 'R', 'Q', 'P'];
  const takeLamp = (): Component => ({ kind: 'lamp', name: names.pop() ?? '' });
  const pickSwitch = (): Component => ({
    kind: pickOne(['open switch', 'closed switch'] as const, random),
  });
  const main: Branch =
    difficulty === 'easy'
      ? [{ kind: 'wire' }, { kind: 'cell' }, { kind: 'wire' }]
      : [takeLamp(), { kind: 'cell' }, { kind: 'closed switch' }];
  return [
    main,
    ...[1, 2, 3].map(() =>
      shuffleArray<Component>(
        [takeLamp(), pickSwitch(), { kind: 'wire' }],
        random,
      ),
    ),
  ];
}

// Three lamps have a branch and a switch each, and a fourth is beside the cell. Which glow?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const circuit = pickBranches(context);
  const [main, branches] = [getEntry(circuit, 0), circuit.slice(1)];
  const isOpen = (branch: Branch) =>
    branch.some(({ kind }) => kind === 'open switch');
  const closed = branches.filter(branch => !isOpen(branch));
  const fused =
    difficulty === 'hard' ? pickOne(branches.flatMap(listLamps), random) : '';
  // A fused lamp behind an open switch would change nothing.
  if (fused && !closed.flatMap(listLamps).includes(fused)) {
    return null;
  }
  const complete = closed.filter(branch => !listLamps(branch).includes(fused));
  const glowing =
    complete.length === 0 ? [] : [main, ...complete].flatMap(listLamps);
  const lamps = circuit.flatMap(listLamps);
  const explainLamp = (name: string) => {
    const branch = getEntry(
      circuit,
      circuit.findIndex(candidate => listLamps(candidate).includes(name)),
    );
    if (branch === main) {
      return `All the current has to pass through ${name}, so it glows just when some other lamp does.`;
    }
    if (name === fused) {
      return `${name} has fused, which leaves a gap in its branch.`;
    }
    return isOpen(branch)
      ? `The open switch leaves a gap in the branch of ${name}.`
      : `${name} has a complete path to both ends of the cell.`;
  };
  const varied = pickSeveral(branches.flatMap(listLamps), 2, random);
  const buildError = (name: string): GridAttribute<string> => ({
    right: '',
    wrong: name,
    mistake: `That is wrong about ${name}. ${explainLamp(name)}`,
  });
  const formatOption = (...misjudged: string[]) => {
    const lit = branches
      .flatMap(listLamps)
      .filter(name => glowing.includes(name) !== misjudged.includes(name));
    return lit.length === 0
      ? 'No lamp'
      : formatList([...listLamps(main), ...lit]);
  };

  return {
    stem: `${fused ? `Lamp ${fused} has fused. ` : ''}Which lamps glow in this circuit?`,
    figure: renderFigure(
      drawCircuit(circuit, []),
      `Four wires run across between the same two side wires. From the top, they hold: ${circuit.map(describeBranch).join('; ')}.`,
    ),
    choices: chooseGrid(
      context,
      buildError(getEntry(varied, 0)),
      buildError(getEntry(varied, 1)),
      formatOption,
    ),
    steps: lamps.toReversed().map(explainLamp),
    solutionFigure: renderFigure(
      drawCircuit(circuit, glowing),
      `The circuit, with the glowing lamps coloured: ${formatOption()}.`,
    ),
  };
}

export const lampCircuit: Template = {
  id: 'lamp-circuit',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'science-6-electricity': 'circuits',
    'science-7-1-3': 'circuit-diagrams',
  },
  buildDraft,
};
