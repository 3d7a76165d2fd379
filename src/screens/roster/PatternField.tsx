import { useTranslation } from 'react-i18next';
import type { RosterShift } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { Field, type FieldProps } from '../../components/Field';
import { Divider, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { ShiftTile, useGetShiftName } from '../../features/team/ShiftTile';
import { sizes } from '../../theme/theme';
import { ShiftPalette } from './ShiftPalette';

const MAX_PATTERN_LENGTH = 92;

const PRESETS: { name: 'fiveDays' | 'sixDays' | 'rotation'; pattern: RosterShift[] }[] = [
  { name: 'fiveDays', pattern: ['A', 'A', 'A', 'A', 'A', 'off', 'off'] },
  { name: 'sixDays', pattern: ['A', 'A', 'A', 'A', 'A', 'A', 'off'] },
  { name: 'rotation', pattern: ['A', 'A', 'B', 'B', 'C', 'C', 'off', 'off'] },
];

interface PatternFieldProps extends FieldProps {
  value: RosterShift[];
  onChange: (pattern: RosterShift[]) => void;
}

export function PatternField({ value, onChange, ...fieldProps }: PatternFieldProps) {
  const { t } = useTranslation();
  const getShiftName = useGetShiftName();
  return (
    <Field {...fieldProps}>
      <Row wrap>
        {PRESETS.map(({ name, pattern }) => (
          <Pill
            key={name}
            label={t(`roster.pattern.presets.${name}`)}
            isSelected={pattern.join() === value.join()}
            onPress={() => onChange(pattern)}
          />
        ))}
      </Row>
      <Card>
        <ShiftPalette
          removeLabel={t('roster.pattern.removeDay')}
          onPress={(shift) =>
            onChange(shift ? [...value, shift].slice(0, MAX_PATTERN_LENGTH) : value.slice(0, -1))
          }
        />
        <Divider />
        <Row
          accessible
          aria-label={value.map(getShiftName).join(', ') || undefined}
          gap="xs"
          wrap
          style={{ minHeight: sizes.iconTile }}
        >
          {value.map((shift, index) => (
            <ShiftTile key={index} shift={shift} />
          ))}
          {value.length === 0 && (
            <Text variant="caption" color="secondary">
              {t('roster.pattern.empty')}
            </Text>
          )}
        </Row>
      </Card>
    </Field>
  );
}
