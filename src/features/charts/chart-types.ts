import type { ColorName } from '../../theme/theme';

/** A short remark beside a value, such as its change since the previous period. */
export interface FigureNote {
  text: string;
  color?: ColorName;
}

export interface ChartDatum {
  label: string;
  value: number;
  color: ColorName;
  description?: string;
  note?: FigureNote;
  onPress: () => void;
}

export interface ChartColumn {
  /** The short label on the axis. */
  label: string;
  accessibilityLabel: string;
  value: number;
  /** The part of `value` that is drawn in `HIGHLIGHT_COLOR`. */
  highlightedValue: number;
  onPress: () => void;
}

/** `data` is the legend of a column chart, and the plotted values of every other type. */
export type ChartDefinition =
  | { type: 'columns'; data: ChartDatum[]; columns: ChartColumn[] }
  | { type: 'donut'; data: ChartDatum[]; onPressTotal: () => void }
  | { type: 'bars' | 'pyramid'; data: ChartDatum[] };

export const COLUMN_COLOR = 'primary' satisfies ColorName;
export const HIGHLIGHT_COLOR = 'danger' satisfies ColorName;

/** The text colour that is readable on `fillColor` in both themes. */
export function getContrastColor(fillColor: ColorName): ColorName {
  return fillColor === 'primary' ? 'onPrimary' : 'surface';
}

export function getAccessibilityLabel({
  label,
  value,
  description,
  note,
}: Pick<ChartDatum, 'label' | 'description' | 'note'> & { value: number | string }): string {
  return [`${label}: ${value}`, description, note?.text].filter(Boolean).join(', ');
}
