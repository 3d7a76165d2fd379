import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { RosterTotals, Site, TeamScope } from '../../api/generated/lanyard.schemas';
import { useRosterQuery } from '../../api/roster';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { HeaderActions } from '../../components/HeaderActions';
import { Column, Divider, Row } from '../../components/Layout';
import { PillRow } from '../../components/Pill';
import { RecyclingList } from '../../components/RecyclingList';
import { ScreenFooter, useRefreshControl } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { DAYS_IN_WEEK, getWeekStart, listWeekDates } from '../../features/calendar/calendar-dates';
import {
  CachedDataNotice,
  getVisibleData,
  QueryPlaceholder,
} from '../../features/queries/QueryStatus';
import { useSearchText } from '../../features/queries/RecordList';
import { SiteGate } from '../../features/sites/SiteGate';
import { describeEmployment } from '../../features/team/PersonCard';
import { ScopePills, SitePill } from '../../features/team/TeamPills';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { sizes, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { addDaysToDate } from '../../utils/dates';
import { matchesSearch } from '../../utils/search';
import { calculateTotals } from './roster-edits';
import { RosterGridRow } from './RosterGridRow';
import { RosterMenu } from './RosterMenu';
import { ShiftPalette } from './ShiftPalette';
import { ShiftTotals } from './ShiftTotals';
import { useRosterEdits } from './use-roster-edits';
import { WeekHeader } from './WeekHeader';

function EditFooter({ editor }: { editor: ReturnType<typeof useRosterEdits> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { editCount, isSaving } = editor;
  return (
    <ScreenFooter>
      <ShiftPalette
        selectedValue={editor.selectedValue}
        removeLabel={t('roster.clear')}
        onPress={editor.setSelectedValue}
      />
      {/* Both states have the same height, so the grid does not move under a finger. */}
      <Row style={styles.footerActions} justify="center">
        {editCount === 0 ? (
          <Text variant="caption" color="secondary" align="center">
            {t('roster.editHint')}
          </Text>
        ) : (
          <>
            <IconButton
              icon="arrow-undo"
              label={t('common.discard')}
              disabled={isSaving}
              onPress={editor.discardEdits}
            />
            <Button
              flex={1}
              isCompact
              label={t('roster.save', { count: editCount })}
              isLoading={isSaving}
              onPress={editor.saveEdits}
            />
          </>
        )}
      </Row>
    </ScreenFooter>
  );
}

function GridFooter({ totals }: { totals: RosterTotals[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Divider />
      <ShiftTotals totals={totals} />
      <Row gap="xs" wrap style={styles.padded}>
        <Badge tone="neutral" icon="bed-outline" label={t('roster.dayOff')} />
        <Badge tone="warning" icon="sunny" label={t('roster.onLeave')} />
        <Badge tone="warning" icon="partly-sunny" label={t('roster.halfDayLeave')} />
        <Badge tone="neutral" icon="lock-closed" label={t('roster.otherSite')} />
      </Row>
    </>
  );
}

function RosterGrid({ initialSite }: { initialSite: Site }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDate, getToday } = useFormatters();
  const hasSeveralSites = useUser().sites.length > 1;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { search, searchFieldProps } = useSearchText();
  const [isSearching, setIsSearching] = useState(false);
  const [site, setSite] = useState(initialSite);
  const [scope, setScope] = useState<TeamScope>();
  const [weekStart, setWeekStart] = useState(() => getWeekStart(getToday()));
  const params = {
    siteId: site.id,
    scope,
    from: weekStart,
    to: addDaysToDate(weekStart, DAYS_IN_WEEK - 1),
  };
  const query = useRosterQuery(params);
  const roster = getVisibleData(query);
  const refreshControl = useRefreshControl(query.refetch);
  const editor = useRosterEdits(site.id);
  const hasRows = roster !== undefined && roster.rows.length > 0;
  const totals = hasRows ? calculateTotals(roster, editor.edits) : undefined;

  const canEdit = hasRows || query.isPending || editor.editCount > 0;

  const columns = useMemo(
    () => listWeekDates(weekStart).map((date) => ({ date, label: formatLongDate(date) })),
    [weekStart, formatLongDate],
  );
  const rows = useMemo(
    () =>
      roster?.rows.filter(
        (row) => !search || matchesSearch(`${row.displayName} ${describeEmployment(row)}`, search),
      ),
    [roster, search],
  );

  function toggleSearch() {
    searchFieldProps.onChangeText('');
    setIsSearching(!isSearching);
  }

  async function changeSite(newSite: Site) {
    if (await editor.discardEdits()) setSite(newSite);
  }

  function renderEmptyList() {
    if (!roster) return <QueryPlaceholder query={query} />;
    return hasRows ? (
      <StateMessage
        icon="search"
        title={t('common.noResults')}
        message={t('common.noResultsHint')}
      />
    ) : (
      <StateMessage
        icon="people"
        title={t('attendance.team.emptyTitle')}
        message={t('attendance.team.emptyMessage')}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <HeaderActions>
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={t(isSearching ? 'common.clearSearch' : 'attendance.searchPeople')}
          onPress={toggleSearch}
        />
        {hasRows && <RosterMenu params={params} roster={roster} />}
      </HeaderActions>
      {isSearching && (
        <View style={styles.search}>
          <SearchField {...searchFieldProps} autoFocus placeholder={t('attendance.searchPeople')} />
        </View>
      )}
      <WeekHeader
        weekStart={weekStart}
        siteName={hasSeveralSites ? site.name : undefined}
        onChange={setWeekStart}
        totals={totals}
        selectedValue={editor.selectedValue}
      />
      <RecyclingList
        data={rows}
        keyExtractor={(row) => row.userId}
        renderItem={({ item }) => (
          <RosterGridRow
            row={item}
            columns={columns}
            edits={editor.edits[item.userId]}
            onPressCell={editor.editCell}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Column gap="sm" style={styles.filters}>
            <PillRow>
              <ScopePills scope={scope ?? roster?.scope} onChange={setScope} />
              <SitePill site={site} onChange={changeSite} />
            </PillRow>
            <CachedDataNotice query={query} />
          </Column>
        }
        ListEmptyComponent={<View style={styles.padded}>{renderEmptyList()}</View>}
        ListFooterComponent={totals && rows?.length ? <GridFooter totals={totals} /> : null}
        refreshControl={refreshControl}
      />
      {/* Above the keyboard, the palette would cover the rows that the search found. */}
      {canEdit && !isKeyboardVisible && <EditFooter editor={editor} />}
    </View>
  );
}

export function RosterScreen() {
  return <SiteGate>{(site) => <RosterGrid initialSite={site} />}</SiteGate>;
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footerActions: { minHeight: sizes.touchTarget },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
