import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistTemplate } from '../../../api/generated/lanyard.schemas';
import { useChecklistsQuery } from '../../../api/inspections';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StateMessage } from '../../../components/StateMessage';
import { useHasPermission } from '../../../features/access';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import type { ScreenProps } from '../../../types/routes';

export function ChecklistListScreen({ navigation }: ScreenProps<'ChecklistList'>) {
  const { t } = useTranslation();
  const canEdit = useHasPermission('checklists.edit');
  const [view, setView] = useState<'current' | 'archived'>('current');
  const isArchived = view === 'archived';
  const query = useChecklistsQuery(isArchived);

  function renderChecklists(checklists: ChecklistTemplate[]) {
    if (checklists.length === 0) {
      const message = t(
        isArchived ? 'inspections.checklists.noArchived' : 'inspections.checklists.emptyMessage',
      );
      return (
        <StateMessage
          icon="list"
          title={t('inspections.checklists.emptyTitle')}
          message={message}
        />
      );
    }
    return (
      <RowGroup>
        {checklists.map(({ id, name, items }) => (
          <ListRow
            key={id}
            icon={isArchived ? 'archive' : 'clipboard'}
            tone={isArchived ? 'neutral' : 'accent'}
            title={name}
            subtitle={t('inspections.itemCount', { count: items.length })}
            onPress={() => navigation.navigate('ChecklistDetail', { id })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <QueryScreen
      query={query}
      header={
        <SegmentedControl
          options={[
            { value: 'current', label: t('inspections.checklists.current') },
            { value: 'archived', label: t('inspections.checklists.archivedFilter') },
          ]}
          value={view}
          onChange={setView}
        />
      }
      renderFooter={() =>
        canEdit && (
          <Button
            icon="add"
            label={t('inspections.checklists.new')}
            onPress={() => navigation.navigate('ChecklistForm')}
          />
        )
      }
    >
      {({ items }) => renderChecklists(items)}
    </QueryScreen>
  );
}
