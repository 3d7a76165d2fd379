import { scaleLinear } from 'd3-scale';
import { arc, curveLinearClosed, line, pie, type PieArcDatum } from 'd3-shape';
import type { ColorName } from '../../theme/theme';
import type { ChartDatum } from './chart-types';

const DONUT_INNER_RADIUS_RATIO = 0.7;
const DONUT_PAD_ANGLE = 0.03;
/** The width of the pyramid's flat top relative to its base. It leaves room for a value. */
const PYRAMID_TOP_RATIO = 0.16;

export function sumValues(data: { value: number }[]): number {
  return data.reduce((total, { value }) => total + value, 0);
}

/** Maps 0 to 0 and the largest value to `length`. All-zero `data` maps to 0. */
export function createLengthScale(data: { value: number }[], length: number) {
  return scaleLinear([0, Math.max(1, ...data.map(({ value }) => value))], [0, length]);
}

/** Paths centred on the origin, clockwise from the top. All-zero `data` gives an empty ring. */
export function createDonutSlices(
  data: Pick<ChartDatum, 'value' | 'color'>[],
  radius: number,
): { path: string; color: ColorName }[] {
  type Slice = (typeof data)[number];
  const slices: Slice[] =
    sumValues(data) > 0 ? data.filter(({ value }) => value > 0) : [{ value: 1, color: 'divider' }];
  const createArcs = pie<Slice>()
    .sort(null)
    .value(({ value }) => value)
    .padAngle(DONUT_PAD_ANGLE);
  const createPath = arc<PieArcDatum<Slice>>()
    .innerRadius(radius * DONUT_INNER_RADIUS_RATIO)
    .outerRadius(radius);
  return createArcs(slices).map((slice) => ({
    path: createPath(slice) ?? '',
    color: slice.data.color,
  }));
}

/** The trapezoid of the layer at `index` from the top, within a box of `width` by `height`. */
export function createPyramidLayerPath(
  index: number,
  layerCount: number,
  { width, height }: { width: number; height: number },
): string {
  const getInset = scaleLinear([0, layerCount], [(width * (1 - PYRAMID_TOP_RATIO)) / 2, 0]);
  const topInset = getInset(index);
  const bottomInset = getInset(index + 1);
  const path = line().curve(curveLinearClosed)([
    [topInset, 0],
    [width - topInset, 0],
    [width - bottomInset, height],
    [bottomInset, height],
  ]);
  return path ?? '';
}
