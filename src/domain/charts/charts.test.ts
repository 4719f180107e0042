import fc from 'fast-check';
import { createTickValues, estimateTextWidth, spreadPositions } from './axis';
import { layOutBarChart } from './barChart';
import { averagePoints, downsamplePoints, findNearestPoint, layOutLineChart } from './lineChart';

const RUN_OPTIONS = { seed: 5, numRuns: 200 };
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 250, max: 700 }),
  fontSize: fc.integer({ min: 10, max: 17 }),
});
const valuesArbitrary = fc.array(fc.integer({ min: -999_999, max: 999_999 }), {
  minLength: 1,
  maxLength: 80,
  size: 'max',
});

function layOutValues(values, size = { width: 320, fontSize: 12 }) {
  return layOutLineChart({
    ...size,
    series: [values.map((value, index) => ({ index, value }))],
    height: 190,
    formatValue: String,
    formatIndex: (index) => `${index} Jan`,
  });
}

function expectLabelsApart(ticks, { width, fontSize }) {
  const edges = ticks.flatMap(({ position, label }) => {
    const halfWidth = estimateTextWidth(label, fontSize) / 2;
    return [position - halfWidth, position + halfWidth];
  });
  expect(ticks.length).toBeGreaterThan(0);
  expect([0, ...edges, width].sort((first, second) => first - second)).toEqual([
    0,
    ...edges,
    width,
  ]);
}

test.each([
  [310, 565, [300, 400, 500, 600]],
  [-210, 180, [-400, -200, 0, 200]],
  [0, 2, [0, 1, 2]],
  [105, 105, [0, 50, 100, 150]],
  [-30, -30, [-30, -20, -10, 0]],
  [0, 0, [0, 1]],
])('the axis for %i to %i has round values', (minimum, maximum, expected) => {
  expect(createTickValues(minimum, maximum, 4)).toEqual(expected);
});

describe('line chart', () => {
  test('centers a single point', () => {
    const { series, plot } = layOutValues([105]);
    expect(series[0][0].x).toBe((plot.left + plot.right) / 2);
  });

  test('draws equal values at the position of their tick', () => {
    const { series, valueTicks } = layOutValues([100, 100]);
    const { position } = valueTicks.find(({ label }) => label === '100');
    expect(series[0].map(({ y }) => y)).toEqual([position, position]);
  });

  test('draws a negative value below zero', () => {
    const { series, valueTicks } = layOutValues([-210, 180]);
    expect(series[0][0].y).toBeGreaterThan(valueTicks.find(({ label }) => label === '0').position);
  });

  test('keeps every point inside the plot', () => {
    const property = fc.property(valuesArbitrary, sizeArbitrary, (values, size) => {
      const { series, plot } = layOutValues(values, size);
      const isInside = ({ x, y }) =>
        x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom;
      expect(series[0].filter(isInside)).toHaveLength(values.length);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('keeps the labels of the index axis apart', () => {
    const property = fc.property(valuesArbitrary, sizeArbitrary, (values, size) => {
      expectLabelsApart(layOutValues(values, size).indexTicks, size);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('keeps the labels of the value axis apart', () => {
    const property = fc.property(valuesArbitrary, sizeArbitrary, (values, size) => {
      const { valueTicks } = layOutValues(values, size);
      expect(valueTicks[0].position - valueTicks[1].position).toBeGreaterThan(size.fontSize);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('labels the first and the last point', () => {
    const labels = layOutValues(Array(44).fill(1)).indexTicks.map(({ label }) => label);
    expect([labels[0], labels.at(-1)]).toEqual(['0 Jan', '43 Jan']);
  });

  test('averages the points of one column', () => {
    const points = [
      { x: 1, y: 10 },
      { x: 3, y: 30 },
      { x: 100, y: 7 },
    ];
    expect(averagePoints(points)).toEqual([
      { x: 2, y: 20 },
      { x: 100, y: 7 },
    ]);
  });

  describe('with 5,000 points', () => {
    const outliersByIndex = { 1234: 900, 4321: -900 };
    const [points] = layOutValues(
      Array.from({ length: 5_000 }, (_, index) => outliersByIndex[index] ?? index % 50),
    ).series;

    test('draws fewer points than the chart is wide', () => {
      expect(downsamplePoints(points).length).toBeLessThan(320);
    });

    test.each([
      ['both ends', [0, 4999]],
      ['every spike', [1234, 4321]],
    ])('keeps %s', (_title, expectedIndexes) => {
      expect(downsamplePoints(points).map(({ index }) => index)).toEqual(
        expect.arrayContaining(expectedIndexes),
      );
    });

    test('finds the point nearest to a tap', () => {
      const { x, y } = points[1234];
      expect(findNearestPoint(points, { x: x + 9, y: y + 6 }).index).toBe(1234);
    });
  });
});

describe('bar chart', () => {
  const layOutBars = (values, size = { width: 320, fontSize: 12 }) =>
    layOutBarChart({ ...size, values, rowHeight: 36, formatValue: String });

  test('gives bars a length in proportion to their values', () => {
    const { bars, plot } = layOutBars([8, 2, 0]);
    const lengths = bars.map(({ right }) => right - plot.left);
    expect(lengths.map((length) => length / lengths[0])).toEqual([1, 0.25, 0]);
  });

  test('keeps the axis labels apart', () => {
    const property = fc.property(fc.nat(20_000), sizeArbitrary, (value, size) => {
      expectLabelsApart(layOutBars([value], size).valueTicks, size);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

test('close positions are spread apart without passing the maximum', () => {
  expect(spreadPositions([100, 10, 98, 12], 20, 100)).toEqual([100, 10, 80, 30]);
});
