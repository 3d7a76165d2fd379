import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Shift, ShiftHeadcount, SiteHeadcount } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { hasAccess } from '../../features/access';
import { SHIFT_TONES, ShiftTile } from '../../features/team/ShiftTile';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { radii, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import type { HeadcountFilters } from '../../types/routes/headcount';

function useOpenUsers(siteId: string, shift?: Shift) {
  const navigation = useNavigation();
  return (filters: HeadcountFilters = {}) =>
    navigation.navigate('HeadcountUsers', { filters: { siteId, shift, ...filters } });
}

interface CountFiguresProps {
  counts: Pick<SiteHeadcount, 'employees' | 'contractors' | 'rostered'>;
  onOpen: (filters: HeadcountFilters) => void;
}

function CountFigures({ counts, onOpen }: CountFiguresProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.figures}>
      <FigureStrip
        figures={[
          {
            label: t('headcount.types.employee'),
            value: counts.employees,
            onPress: () => onOpen({ type: 'employee' }),
          },
          {
            label: t('headcount.types.contractor'),
            value: counts.contractors,
            onPress: () => onOpen({ type: 'contractor' }),
          },
          {
            label: t('headcount.groups.rostered'),
            value: counts.rostered,
            color: 'secondary',
            onPress: () => onOpen({ group: 'rostered' }),
          },
        ]}
      />
    </View>
  );
}

interface HeroProps {
  headcount: SiteHeadcount;
  asOf: string;
  isLive: boolean;
}

export function SiteHeadcountHero({ headcount, asOf, isLive }: HeroProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatTime } = useFormatters();
  const { site, total } = headcount;
  const openUsers = useOpenUsers(site.id);
  return (
    <Card style={styles.heroCard}>
      <Touchable
        aria-label={t('headcount.siteTotal', { site: site.name, total })}
        onPress={() => openUsers()}
      >
        <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.hero}>
          <Row justify="space-between" wrap>
            <Text variant="cardTitle" color="onHero">
              {site.name}
            </Text>
            {isLive && (
              <Badge
                tone="success"
                icon="ellipse"
                label={t('headcount.live', { time: formatTime(asOf) })}
              />
            )}
          </Row>
          <Row>
            <Column gap="none" fill>
              <Text variant="display" color="primary">
                {formatNumber(total)}
              </Text>
              <Text color="onHeroSecondary">{t('headcount.peopleOnSite', { count: total })}</Text>
            </Column>
            <Icon name="chevron-forward" size={24} color="onHeroSecondary" />
          </Row>
        </LinearGradient>
      </Touchable>
      <View style={styles.heroFigures}>
        <CountFigures counts={headcount} onOpen={openUsers} />
      </View>
    </Card>
  );
}

function ShiftCard({ siteId, headcount }: { siteId: string; headcount: ShiftHeadcount }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { shift, total, rostered, isRunning } = headcount;
  const openUsers = useOpenUsers(siteId, shift);
  const times = `${formatTime(headcount.startsAt)}–${formatTime(headcount.endsAt)}`;
  return (
    <Card style={styles.shiftCard}>
      <View>
        <ListRow
          leading={<ShiftTile shift={shift} />}
          title={t('common.shift', { shift })}
          subtitle={isRunning ? `${t('headcount.running')} · ${times}` : times}
          subtitleColor={isRunning ? 'success' : 'secondary'}
          trailing={
            <Row gap="xs">
              <Text variant="screenTitle">{total}</Text>
              <Icon name="chevron-forward" size={18} />
            </Row>
          }
          onPress={() => openUsers()}
        />
        <ProgressBar
          label={t('headcount.progress', { total, rostered })}
          segments={[{ value: total, color: SHIFT_TONES[shift] }]}
          total={rostered}
        />
      </View>
      <CountFigures counts={headcount} onOpen={openUsers} />
    </Card>
  );
}

export function SiteHeadcountDetails({ headcount }: { headcount: SiteHeadcount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { missedClockOuts, shifts } = headcount;
  const siteId = headcount.site.id;
  const openUsers = useOpenUsers(siteId);
  const runningShiftsFirst = [...shifts].sort(
    (first, second) => Number(second.isRunning) - Number(first.isRunning),
  );
  return (
    <>
      <RowGroup>
        {missedClockOuts > 0 && (
          <ListRow
            icon="warning"
            tone="warning"
            title={t('headcount.missedClockOuts', { count: missedClockOuts })}
            subtitle={t('headcount.missedClockOutsHint')}
            onPress={() => openUsers({ group: 'missed_clock_out' })}
          />
        )}
        {hasAccess(user, { moduleId: 'attendance', permissions: ['attendance.supervise'] }) && (
          <ListRow
            icon="people"
            tone="info"
            title={t('attendance.team.title')}
            subtitle={t('attendance.team.summary')}
            onPress={() => navigation.navigate('TeamDay', { siteId })}
          />
        )}
      </RowGroup>
      <Section title={t('headcount.byShift')}>
        {runningShiftsFirst.map((shiftHeadcount) => (
          <ShiftCard key={shiftHeadcount.shift} siteId={siteId} headcount={shiftHeadcount} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  heroCard: { padding: 0, gap: 0 },
  hero: {
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  heroFigures: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figures: { marginHorizontal: -spacing.md },
  shiftCard: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
