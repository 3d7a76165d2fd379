import escapeHtml from 'escape-html';
import { lightTheme, type ColorName } from '../../theme/theme';
import {
  COLUMN_COLOR,
  getContrastColor,
  HIGHLIGHT_COLOR,
  type ChartColumn,
  type ChartDatum,
  type ChartDefinition,
} from './chart-types';
import {
  createDonutSlices,
  createLengthScale,
  createPyramidLayerPath,
  sumValues,
} from './geometry';

const IMAGE_WIDTH = 640;
const ROW_HEIGHT = 24;

const { colors } = lightTheme;

interface Drawing {
  height: number;
  elements: string[];
}

function buildText(
  text: string | number,
  x: number,
  y: number,
  { anchor = 'start', color = 'text' }: { anchor?: 'start' | 'middle'; color?: ColorName } = {},
): string {
  return `<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}" fill="${colors[color]}">${escapeHtml(String(text))}</text>`;
}

function buildRect(box: Record<'x' | 'y' | 'width' | 'height', number>, color: ColorName): string {
  return `<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" rx="3" fill="${colors[color]}"/>`;
}

function buildPath(path: string, color: ColorName, x: number, y: number): string {
  return `<path d="${path}" fill="${colors[color]}" transform="translate(${x} ${y})"/>`;
}

function buildLegend(data: ChartDatum[], x: number, top: number): string[] {
  return data.flatMap(({ label, value, color }, index) => {
    const y = top + (index + 0.5) * ROW_HEIGHT;
    return [
      buildRect({ x, y: y - 5, width: 10, height: 10 }, color),
      buildText(`${label}: ${value}`, x + 18, y),
    ];
  });
}

function drawColumns(columns: ChartColumn[], legend: ChartDatum[]): Drawing {
  const plotHeight = 120;
  const barWidth = 30;
  const baseline = ROW_HEIGHT + plotHeight;
  const getHeight = createLengthScale(columns, plotHeight);
  const bars = columns.flatMap(({ label, value, highlightedValue }, index) => {
    const centre = ((index + 0.5) * IMAGE_WIDTH) / columns.length;
    const box = { x: centre - barWidth / 2, y: baseline - getHeight(value), width: barWidth };
    return [
      buildRect({ ...box, height: getHeight(value) }, COLUMN_COLOR),
      buildRect({ ...box, height: getHeight(highlightedValue) }, HIGHLIGHT_COLOR),
      buildText(value, centre, box.y - ROW_HEIGHT / 2, { anchor: 'middle' }),
      buildText(label, centre, baseline + ROW_HEIGHT / 2, { anchor: 'middle' }),
    ];
  });
  return {
    height: baseline + (legend.length + 1) * ROW_HEIGHT,
    elements: [
      buildRect({ x: 0, y: baseline, width: IMAGE_WIDTH, height: 1 }, 'divider'),
      ...bars,
      ...buildLegend(legend, 0, baseline + ROW_HEIGHT),
    ],
  };
}

function drawDonut(data: ChartDatum[]): Drawing {
  const radius = 56;
  return {
    height: 2 * radius,
    elements: [
      ...createDonutSlices(data, radius).map(({ path, color }) =>
        buildPath(path, color, radius, radius),
      ),
      buildText(sumValues(data), radius, radius, { anchor: 'middle' }),
      ...buildLegend(data, 2 * radius + ROW_HEIGHT, radius - (data.length * ROW_HEIGHT) / 2),
    ],
  };
}

function drawBars(data: ChartDatum[]): Drawing {
  const barSpacing = 1.5 * ROW_HEIGHT;
  const getWidth = createLengthScale(data, IMAGE_WIDTH);
  const elements = data.flatMap(({ label, value, color }, index) => {
    const box = { x: 0, y: index * barSpacing + ROW_HEIGHT, height: 8 };
    return [
      buildText(`${label}: ${value}`, 0, box.y - ROW_HEIGHT / 2),
      buildRect({ ...box, width: IMAGE_WIDTH }, 'input'),
      buildRect({ ...box, width: getWidth(value) }, color),
    ];
  });
  return { height: data.length * barSpacing, elements };
}

function drawPyramid(data: ChartDatum[]): Drawing {
  const box = { width: 220, height: 38 };
  const layerSpacing = box.height + 2;
  const elements = data.flatMap(({ label, description, value, color }, index) => {
    const top = index * layerSpacing;
    const middle = top + box.height / 2;
    return [
      buildPath(createPyramidLayerPath(index, data.length, box), color, 0, top),
      buildText(value, box.width / 2, middle, { anchor: 'middle', color: getContrastColor(color) }),
      buildText([label, description].filter(Boolean).join(' · '), box.width + ROW_HEIGHT, middle),
    ];
  });
  return { height: data.length * layerSpacing, elements };
}

function drawChart(chart: ChartDefinition): Drawing {
  switch (chart.type) {
    case 'columns':
      return drawColumns(chart.columns, chart.data);
    case 'donut':
      return drawDonut(chart.data);
    case 'bars':
      return drawBars(chart.data);
    case 'pyramid':
      return drawPyramid(chart.data);
  }
}

/** The chart as an SVG data URI for print: always light, and as wide as a page. */
export function createChartDataUri(chart: ChartDefinition): string {
  const { height, elements } = drawChart(chart);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${height}" viewBox="0 0 ${IMAGE_WIDTH} ${height}" font-family="sans-serif" font-size="13">${elements.join('')}</svg>`;
  return `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
}
