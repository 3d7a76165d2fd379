import { t } from 'i18next';
import { createChartDataUri } from '../../features/charts/chart-image';
import type { PdfSection } from '../../features/export/pdf-document';
import type { DashboardBlock, DashboardFigure } from './dashboard-content';

function createFigureFact({ label, value, description, note }: DashboardFigure): [string, string] {
  return [label, [value, description, note?.text].filter(Boolean).join(' · ')];
}

export function createPdfSection(block: DashboardBlock): PdfSection | false {
  const heading = block.title;
  switch (block.type) {
    case 'heading':
      return false;
    case 'tiles':
      return { heading, facts: block.figures.map(createFigureFact) };
    case 'figures':
      return { heading, text: block.caption, facts: block.figures.map(createFigureFact) };
    case 'alerts':
      return { heading, facts: block.alerts.map(({ title, subtitle }) => [title, subtitle]) };
    case 'chart':
      return {
        heading,
        text: block.caption,
        imageDataUri: createChartDataUri(block.chart),
        table: {
          headings: ['', t('dashboards.pdf.count'), t('dashboards.pdf.change')],
          rows: block.chart.data.flatMap(({ label, value, note }) =>
            note ? [[label, String(value), note.text]] : [],
          ),
        },
      };
  }
}
