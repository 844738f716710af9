import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path, Rect } from 'react-native-svg';
import { AreaPlot } from '../../src/ui/charts/AreaPlot';
import { BarPlot } from '../../src/ui/charts/BarPlot';
import { buildValueAxis } from '../../src/ui/charts/chartData';
import { RowChart } from '../../src/ui/charts/RowChart';
import { SeriesChart } from '../../src/ui/charts/SeriesChart';

function buildPoints(values) {
  return values.map((value, index) => ({ label: `Day ${index + 1}`, value, valueText: `${value} visits` }));
}

/** Renders a chart and lays it out 300 points wide. */
function renderChart(Chart, values, plot) {
  render(<Chart plot={plot} points={buildPoints(values)} color="primary" unitLabel="Visits" />);
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
}

describe.each([
  ['bar chart', SeriesChart, BarPlot],
  ['area chart', SeriesChart, AreaPlot],
  ['row chart', RowChart, undefined],
])('%s', (_name, Chart, plot) => {
  test('renders nothing without points', () => {
    renderChart(Chart, [], plot);

    expect(screen.toJSON()).toBeNull();
  });

  test.each([[[7]], [[0, 0, 0]]])('draws %j with finite coordinates', (values) => {
    renderChart(Chart, values, plot);

    const geometry = screen.UNSAFE_root.findAll(() => true).map(({ props }) => [
      props.d,
      props.y,
      props.cy,
      props.style,
    ]);
    expect(screen.getByText(`${values[0]} visits`)).toBeOnTheScreen();
    expect(JSON.stringify(geometry, (_key, value) => (typeof value === 'number' ? String(value) : value))).not.toMatch(
      /NaN|Infinity/,
    );
  });
});

test('bar heights are proportional to the values', () => {
  renderChart(SeriesChart, [10, 40], BarPlot);

  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.height)).toEqual([40, 160]);
});

test('a missing value breaks the line', () => {
  renderChart(SeriesChart, [1, 2, null, 3, 4], AreaPlot);

  expect(screen.UNSAFE_getAllByType(Path).at(-1).props.d.match(/M/g)).toHaveLength(2);
});

test('a touch selects the point at its x coordinate', () => {
  renderChart(SeriesChart, [10, 20, 30], BarPlot);

  fireEvent(screen.getByRole('slider'), 'responderGrant', { nativeEvent: { locationX: 150 } });

  expect(screen.getByText('20 visits')).toBeOnTheScreen();
});

test('a screen reader steps through the values', () => {
  renderChart(SeriesChart, [10, 20, 30], AreaPlot);

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Day 2, 20 visits' });
});

test.each([
  [[], [0, 1]],
  [
    [0, 0],
    [0, 1],
  ],
  [[3], [0, 1, 2, 3]],
  [
    [48.2, 61.4],
    [0, 20, 40, 60, 80],
  ],
])('the axis of %j has the ticks %j', (values, expectedTicks) => {
  expect(buildValueAxis(buildPoints(values)).ticks).toEqual(expectedTicks);
});
