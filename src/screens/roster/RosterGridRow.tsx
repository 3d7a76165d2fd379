import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterRow } from '../../api/generated/lanyard.schemas';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DAY_INSET, useScreenWeekPadding } from '../../features/calendar/week-layout';
import { describeEmployment } from '../../features/team/PersonCard';
import { SHIFT_TONES, ShiftSymbol, useGetShiftName } from '../../features/team/ShiftTile';
import { radii, sizes, spacing } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import { getSavedValue, type CellValue, type RowEdits } from './roster-edits';

interface GridColumn {
  date: string;
  /** The date in words. It is formatted once for all rows. */
  label: string;
}

interface RosterGridRowProps {
  row: RosterRow;
  columns: GridColumn[];
  edits: RowEdits | undefined;
  onPressCell: (userId: string, date: string, savedValue: CellValue) => void;
}

/** The name is above the cells, so a whole week fits a small phone without scrolling sideways. */
export const RosterGridRow = memo(function RosterGridRow({
  row,
  columns,
  edits,
  onPressCell,
}: RosterGridRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = useTheme();
  const getShiftName = useGetShiftName();
  const paddingHorizontal = useScreenWeekPadding();

  function renderCell({ date, label }: GridColumn, dateIndex: number) {
    const savedValue = getSavedValue(row, dateIndex);
    const editedValue = edits?.[date];
    const isEdited = editedValue !== undefined;
    const value = isEdited ? editedValue : savedValue;
    const isOtherSite = row.otherSiteDates.includes(date);
    const isOnLeave = row.leaveDates.includes(date);
    const isOnHalfDayLeave = row.halfDayLeaveDates.includes(date);
    const descriptions = [
      row.displayName,
      label,
      value ? getShiftName(value) : t('roster.notSet'),
      isOnLeave && t('roster.onLeave'),
      isOnHalfDayLeave && t('roster.halfDayLeave'),
      isOtherSite && t('roster.otherSite'),
      isEdited && t('roster.unsaved'),
    ];
    return (
      <Touchable
        key={dateIndex}
        aria-label={descriptions.filter(Boolean).join(', ')}
        disabled={isOtherSite}
        onPress={() => onPressCell(row.userId, date, savedValue)}
        style={styles.column}
      >
        <View
          style={[
            styles.cell,
            value ? { backgroundColor: tints[SHIFT_TONES[value]] } : styles.emptyCell,
            isEdited && styles.editedCell,
          ]}
        >
          {value && <ShiftSymbol shift={value} />}
          {isOtherSite && <Icon name="lock-closed" size={12} />}
          {isOnLeave && <Icon name="sunny" size={14} color="warning" />}
          {isOnHalfDayLeave && <Icon name="partly-sunny" size={14} color="warning" />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <Row align="baseline" style={styles.name}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {row.displayName}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.employment}>
          {describeEmployment(row)}
        </Text>
      </Row>
      <Row gap="none" align="stretch" style={{ paddingHorizontal }}>
        {columns.map(renderCell)}
      </Row>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingVertical: spacing.xs, backgroundColor: colors.surface },
  name: { paddingHorizontal: spacing.lg },
  employment: { flex: 1 },
  column: { flex: 1, minHeight: sizes.touchTarget, padding: DAY_INSET },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  emptyCell: { borderColor: colors.divider },
  editedCell: { borderColor: colors.text },
}));
