import { createChartDataUri } from './chart-image';
import { createDonutSlices, createLengthScale } from './geometry';

describe('charts', () => {
  it('give zero length to all-zero data', () => {
    expect(createLengthScale([{ value: 0 }], 100)(0)).toBe(0);
  });

  it('draw an empty ring for all-zero data', () => {
    const slices = createDonutSlices([{ value: 0, color: 'danger' }], 50);

    expect(slices.map(({ color }) => color)).toEqual(['divider']);
  });

  it('escape labels in the printed image', () => {
    const data = [{ label: 'R&D <east>', value: 1, color: 'info' }];

    const svg = decodeURIComponent(createChartDataUri({ type: 'bars', data }));

    expect(svg).toContain('R&amp;D &lt;east&gt;: 1');
  });
});
