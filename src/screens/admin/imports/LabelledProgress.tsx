import { Column } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';

export function LabelledProgress({
  label,
  value,
  total,
}: {
  label: string;
  value: number;
  total: number;
}) {
  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <ProgressBar label={label} segments={[{ value, color: 'success' }]} total={total} />
    </Column>
  );
}
