import { test } from 'vitest';
import { lampCircuit } from '../../../src/templates/science/lamp-circuit.js';
import { expectOracleToFindKey } from '../../support/oracle.js';
import { findNearest, readPicture } from '../../support/picture.js';

/** Returns the lamps on any path from `node` to `end` that repeats no point. */
function listLampsOnPaths(edges, node, end, visited = [], lamps = []) {
  if (node === end) {
    return lamps;
  }
  return edges
    .filter(({ ends }) => ends.includes(node))
    .flatMap(({ ends, lamp }) => {
      const next = ends.find(other => other !== node);
      return visited.includes(next)
        ? []
        : listLampsOnPaths(
            edges,
            next,
            end,
            [...visited, node],
            [...lamps, lamp],
          );
    });
}

test('the key names the lamps on a drawn path between the terminals of the cell', () => {
  expectOracleToFindKey(lampCircuit, ({ stem, figure }) => {
    const { lines, circles, labels } = readPicture(figure);
    const wires = lines.map(({ points }) => ({ ends: points.map(String) }));
    const lamps = circles
      .filter(({ radius }) => radius > 5)
      .map(({ center: [x, y], radius }) => ({
        ends: [
          [x - radius, y],
          [x + radius, y],
        ].map(String),
        lamp: findNearest(labels, [x, y], label => label.position).text,
      }))
      .filter(({ lamp }) => !stem.includes(`${lamp} has fused`));
    const terminals = lines
      .filter(({ points: [[x1, y1], [x2, y2]] }) => x1 === x2 && y1 === -y2)
      .map(({ points: [[x]] }) => String([x, 0]));
    const glowing = new Set(
      listLampsOnPaths([...wires, ...lamps], ...terminals).filter(Boolean),
    );
    return option =>
      (option.match(/[P-S]/g) ?? []).join() === [...glowing].sort().join();
  });
});
