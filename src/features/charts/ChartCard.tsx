import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { BarChart } from './BarChart';
import type { ChartDefinition } from './chart-types';
import { ColumnChart } from './ColumnChart';
import { DonutChart } from './DonutChart';
import { PyramidChart } from './PyramidChart';

interface ChartCardProps {
  title: string;
  caption?: string;
  chart: ChartDefinition;
}

export function ChartCard({ title, caption, chart }: ChartCardProps) {
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </Column>
      {chart.type === 'columns' && <ColumnChart columns={chart.columns} data={chart.data} />}
      {chart.type === 'donut' && (
        <DonutChart title={title} data={chart.data} onPressTotal={chart.onPressTotal} />
      )}
      {chart.type === 'bars' && <BarChart data={chart.data} />}
      {chart.type === 'pyramid' && <PyramidChart data={chart.data} />}
    </Card>
  );
}
