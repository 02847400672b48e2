// Runs in the page of a contact sheet, where fonts give labels their real sizes.

const SAMPLE_SPACING = 1.5;
const CAP_HEIGHT = 0.72;
const DESCENDER_DEPTH = 0.12;
const CLEARANCE = 1;

/** The area of the glyphs, which is tighter than the line box that `getBBox` returns. */
function getLabelBox(label) {
  const { x, width } = label.getBBox();
  const fontSize = parseFloat(getComputedStyle(label).fontSize);
  const baseline = label.getStartPositionOfChar(0).y;
  return {
    left: x - CLEARANCE,
    right: x + width + CLEARANCE,
    top: baseline - CAP_HEIGHT * fontSize - CLEARANCE,
    bottom: baseline + DESCENDER_DEPTH * fontSize + CLEARANCE,
  };
}

function toPagePoint(element, x, y) {
  return new DOMPoint(x, y).matrixTransform(element.getScreenCTM());
}

function listLabelPoints(label) {
  const { left, right, top, bottom } = getLabelBox(label);
  const stepCount = Math.ceil((right - left) / SAMPLE_SPACING);
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    [top + CLEARANCE, (top + bottom) / 2, bottom - CLEARANCE].map(y =>
      toPagePoint(
        label,
        left + CLEARANCE + ((right - left - 2 * CLEARANCE) * step) / stepCount,
        y,
      ),
    ),
  ).flat();
}

function listOutlinePoints(shape) {
  const stepCount = Math.floor(shape.getTotalLength() / SAMPLE_SPACING);
  const matrix = shape.getScreenCTM();
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const { x, y } = shape.getPointAtLength(step * SAMPLE_SPACING);
    return new DOMPoint(x, y).matrixTransform(matrix);
  });
}

function filterPointsInLabel(points, label) {
  const { left, right, top, bottom } = getLabelBox(label);
  const matrix = label.getScreenCTM().inverse();
  return points.filter(point => {
    const { x, y } = point.matrixTransform(matrix);
    return x > left && x < right && y > top && y < bottom;
  });
}

function isCovered(point, laterShapes) {
  return laterShapes.some(
    shape =>
      getComputedStyle(shape).fill !== 'none' &&
      getComputedStyle(shape).fillOpacity === '1' &&
      shape.isPointInFill(
        point.matrixTransform(shape.getScreenCTM().inverse()),
      ),
  );
}

function isClipped(points, svg) {
  const { x, y, width, height } = svg.viewBox.baseVal;
  const matrix = svg.getScreenCTM().inverse();
  return points
    .map(point => point.matrixTransform(matrix))
    .some(
      point =>
        Math.min(point.x - x, x + width - point.x) < -0.5 ||
        Math.min(point.y - y, y + height - point.y) < -0.5,
    );
}

function hasStroke(element) {
  return getComputedStyle(element).stroke !== 'none';
}

function listLayoutProblems(svg) {
  const labels = [...svg.querySelectorAll('text')].filter(label =>
    label.textContent.trim(),
  );
  const shapes = [...svg.querySelectorAll('*:not(g, text)')];
  const outlines = shapes.map(shape =>
    hasStroke(shape) ? listOutlinePoints(shape) : [],
  );
  const labelProblems = labels.flatMap((label, labelIndex) => {
    const points = listLabelPoints(label);
    const touchesLine = outlines.some((outline, index) =>
      filterPointsInLabel(outline, label).some(
        point => !isCovered(point, shapes.slice(index + 1)),
      ),
    );
    const touchesLabel = labels
      .slice(labelIndex + 1)
      .some(other => filterPointsInLabel(points, other).length > 0);
    return [
      touchesLine && 'touches a line',
      touchesLabel && 'touches a label',
      isClipped(points, svg) && 'is clipped',
      hasStroke(label) && 'has a stroke',
    ]
      .filter(Boolean)
      .map(problem => `the label "${label.textContent}" ${problem}`);
  });
  return isClipped(outlines.flat(), svg)
    ? [...labelProblems, 'a line is clipped']
    : labelProblems;
}

globalThis.listPageProblems = () =>
  [...document.querySelectorAll('[data-name]')].flatMap(card =>
    [...card.querySelectorAll('svg')]
      .flatMap(listLayoutProblems)
      .map(problem => `${card.dataset.name}: ${problem}`),
  );
