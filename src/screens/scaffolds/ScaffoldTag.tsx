import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScaffoldOption, ScaffoldState } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SCAFFOLD_STATE_STYLES } from '../../features/scaffolds/scaffold-state';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { radii, spacing, type ColorName } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';

const RED_TAG_COLORS = { fill: 'counter', ink: 'onCounter' } as const;

/** Red and amber keep their full strength in both themes, so that neither is mistaken for green. */
const TAG_COLORS: Record<ScaffoldState, { fill: ColorName; ink: ColorName }> = {
  in_date: { fill: 'success', ink: 'surface' },
  inspection_due: { fill: 'primary', ink: 'onPrimary' },
  not_inspected: RED_TAG_COLORS,
  unsafe: RED_TAG_COLORS,
  dismantled: { fill: 'neutral', ink: 'surface' },
};

/** Undefined for a user with one site. */
function useSiteName({ siteId }: ScaffoldOption): string | undefined {
  const { sites } = useUser();
  return sites.length > 1 ? sites.find(({ id }) => id === siteId)?.name : undefined;
}

/** The reason for a red tag, or the time at which a green one lapses. */
function useStateDetails({ state, redReason, dueAt }: ScaffoldOption): string | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (state === 'unsafe') return redReason;
  if (state === 'dismantled' || !dueAt) return null;
  return t(state === 'in_date' ? 'scaffolds.validUntilTime' : 'scaffolds.lapsedAtTime', {
    time: formatDateTime(dueAt),
  });
}

/** A list row in the shape of a tag on its side, with the hole at the leading edge. */
export function ScaffoldTagRow({
  scaffold,
  onPress,
}: {
  scaffold: ScaffoldOption;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { tone, icon } = SCAFFOLD_STATE_STYLES[scaffold.state];
  const { fill, ink } = TAG_COLORS[scaffold.state];
  const siteName = useSiteName(scaffold);
  const details = useStateDetails(scaffold);
  return (
    <Card onPress={onPress} style={styles.row}>
      <Row style={[styles.rowHead, { backgroundColor: colors[fill] }]}>
        <View style={styles.smallHole} />
        <Icon name={icon} size={28} color={ink} />
      </Row>
      <Column gap="xs" fill style={styles.rowBody}>
        <Row justify="space-between" wrap style={styles.rowTitle}>
          <Text variant="screenTitle" numberOfLines={2}>
            {scaffold.tag}
          </Text>
          <Text variant="label" color={tone}>
            {t(`scaffolds.state.${scaffold.state}`)}
          </Text>
        </Row>
        <Column gap="none">
          <Text numberOfLines={2}>{scaffold.location}</Text>
          {siteName !== undefined && (
            <Text variant="caption" color="secondary">
              {siteName}
            </Text>
          )}
        </Column>
        {details !== null && (
          <Text
            variant="caption"
            color={scaffold.state === 'in_date' ? 'secondary' : tone}
            numberOfLines={2}
          >
            {details}
          </Text>
        )}
      </Column>
    </Card>
  );
}

/** The tag as it hangs on the scaffold. `children` are further lines of its insert card. */
export function ScaffoldTag({
  scaffold,
  children,
}: {
  scaffold: ScaffoldOption;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { tone, icon } = SCAFFOLD_STATE_STYLES[scaffold.state];
  const { fill, ink } = TAG_COLORS[scaffold.state];
  const siteName = useSiteName(scaffold);
  const details = useStateDetails(scaffold);
  return (
    <Column align="center" style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <View style={styles.hole} />
      <Column gap="xs" align="center">
        <Row gap="xs">
          <Icon name={icon} color={ink} />
          <Text variant="label" color={ink}>
            {t(`scaffolds.state.${scaffold.state}`)}
          </Text>
        </Row>
        <Text role="heading" variant="pageTitle" color={ink} align="center">
          {t(`scaffolds.instruction.${scaffold.state}`)}
        </Text>
      </Column>
      <Card style={styles.insert}>
        <Column gap="xs">
          <Text variant="display" align="center">
            {scaffold.tag}
          </Text>
          <Text color="secondary" align="center">
            {[scaffold.location, siteName].filter(Boolean).join('\n')}
          </Text>
          {details !== null && (
            <Text variant="bodyStrong" color={tone} align="center">
              {details}
            </Text>
          )}
        </Column>
        {children}
      </Card>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderTopLeftRadius: radii.hero,
    borderBottomLeftRadius: radii.hero,
  },
  rowHead: {
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.hero,
    borderBottomLeftRadius: radii.hero,
  },
  rowBody: { padding: spacing.md },
  rowTitle: { rowGap: 0 },
  smallHole: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  tag: {
    padding: spacing.md,
    paddingTop: spacing.lg,
    borderRadius: radii.hero,
    borderTopLeftRadius: 3 * radii.hero,
    borderTopRightRadius: 3 * radii.hero,
  },
  hole: {
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  insert: { alignSelf: 'stretch' },
}));
