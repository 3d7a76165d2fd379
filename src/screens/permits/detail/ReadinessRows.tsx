import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { ReadinessFix, ReadinessLine } from './readiness';

const STATUS_APPEARANCES = {
  met: { icon: 'checkmark', tone: 'success' },
  waiting: { icon: 'ellipsis-horizontal', tone: 'warning' },
  failed: { icon: 'close', tone: 'danger' },
} as const;

interface ReadinessRowsProps {
  lines: ReadinessLine[];
  onFix: (fix: ReadinessFix) => void;
}

export function ReadinessRows({ lines, onFix }: ReadinessRowsProps) {
  return (
    <RowGroup>
      {lines.map(({ key, status, title, detail, fix }) => (
        <ListRow
          key={key}
          {...STATUS_APPEARANCES[status]}
          title={title}
          subtitle={detail}
          onPress={fix && (() => onFix(fix))}
        />
      ))}
    </RowGroup>
  );
}
