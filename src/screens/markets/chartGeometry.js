/** Below this relative range a series is drawn flat, so that rounding noise does not look like a trend. */
const MIN_RELATIVE_RANGE = 1e-6;

/** Returns the `{x, y}` of each of two or more `values` in a box, keeping `inset` from its edges. */
export function getChartPoints(values, { width, height, inset }) {
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  return values.map((value, index) => {
    const level = range > low * MIN_RELATIVE_RANGE ? (value - low) / range : 0.5;
    return {
      x: inset + (index / (values.length - 1)) * (width - 2 * inset),
      y: inset + (1 - level) * (height - 2 * inset),
    };
  });
}

export function formatSvgPoints(points) {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

export function findNearestIndex(points, x) {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
