import { useTranslation } from 'react-i18next';
import { exportScaffolds } from '../../api/generated';
import { ScaffoldState, type ListScaffoldsParams } from '../../api/generated/lanyard.schemas';
import { useScaffoldListQuery } from '../../api/scaffolds';
import { Card } from '../../components/Card';
import { FigureStrip, type Figure } from '../../components/FigureStrip';
import { SearchField } from '../../components/TextField';
import { useHasPermission } from '../../features/access';
import { CsvExportHeader } from '../../features/export/CsvExportHeader';
import { createOptionFilter, createSiteFilter } from '../../features/filters/filter-definitions';
import { FilterRow } from '../../features/filters/FilterControls';
import { useListFilters } from '../../features/filters/use-list-filters';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { SCAFFOLD_STATE_STYLES } from '../../features/scaffolds/scaffold-state';
import { useCurrentScaffolds } from '../../features/scaffolds/use-scaffold-options';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { ScaffoldListFooter } from './ScaffoldListFooter';
import { ScaffoldTagRow } from './ScaffoldTag';

const FIGURE_STATES = ['in_date', 'inspection_due', 'unsafe'] as const;

export function ScaffoldListScreen({ navigation }: ScreenProps<'ScaffoldList'>) {
  const { t } = useTranslation();
  const canInspect = useHasPermission('scaffolds.inspect');
  const listFilters = useListFilters<ListScaffoldsParams>();
  const { params, searchFieldProps, changeFilters, onClearFilters } = listFilters;
  const { siteId, state } = params;
  const query = useScaffoldListQuery(params);
  const { scaffolds, resolveScaffold } = useCurrentScaffolds();
  const unsentItems = useOperationItems([
    'registerScaffold',
    'inspectScaffold',
    'dismantleScaffold',
  ]);
  const drafts = useDrafts('scaffold.');

  function createFigure(figureState: (typeof FIGURE_STATES)[number]): Figure {
    return {
      label: t(`scaffolds.figures.${figureState}`),
      value: scaffolds.filter(
        (scaffold) => scaffold.state === figureState && (!siteId || scaffold.siteId === siteId),
      ).length,
      color: SCAFFOLD_STATE_STYLES[figureState].tone,
      isSelected: state === figureState,
      onPress: () => changeFilters({ state: state === figureState ? undefined : figureState }),
    };
  }

  const stateOptions = Object.values(ScaffoldState).map((value) => ({
    ...SCAFFOLD_STATE_STYLES[value],
    value,
    label: t(`scaffolds.state.${value}`),
  }));
  const header = (
    <>
      {scaffolds.length > 0 && (
        <Card>
          <FigureStrip figures={FIGURE_STATES.map(createFigure)} />
        </Card>
      )}
      <SearchField {...searchFieldProps} placeholder={t('scaffolds.search')} />
      <FilterRow
        pills={[
          createOptionFilter(listFilters, 'state', t('common.status'), stateOptions),
          createSiteFilter(listFilters),
        ]}
      />
      <UnsentRows
        items={unsentItems}
        drafts={drafts}
        onOpenItem={({ orderKey, recordId }) =>
          navigation.navigate('ScaffoldDetail', { id: orderKey ?? recordId })
        }
      />
    </>
  );

  return (
    <>
      <CsvExportHeader
        baseName="scaffolds"
        download={(options) => exportScaffolds(params, options)}
      />
      <RecordList
        query={query}
        header={header}
        renderItem={(scaffold) => (
          <ScaffoldTagRow
            scaffold={resolveScaffold(scaffold, query.dataUpdatedAt)}
            onPress={() => navigation.navigate('ScaffoldDetail', { id: scaffold.id })}
          />
        )}
        emptyState={{
          icon: 'layers',
          title: t('scaffolds.emptyTitle'),
          message: t('scaffolds.emptyMessage'),
        }}
        onClearFilters={onClearFilters}
        footer={
          <ScaffoldListFooter
            onRegister={canInspect && (() => navigation.navigate('ScaffoldForm'))}
          />
        }
      />
    </>
  );
}
