import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChecklistTemplateDetail } from '../../../api/generated/lanyard.schemas';
import { useChecklistQuery, useEditChecklistMutation } from '../../../api/inspections';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { HeaderActions, MenuButton } from '../../../components/HeaderActions';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useShowError } from '../../../features/error-messages';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import { Timeline } from '../../../features/timeline/Timeline';
import { useFormatters } from '../../../features/use-formatters';
import { useServices } from '../../../services/services';
import { spacing } from '../../../theme/theme';
import type { ScreenProps } from '../../../types/routes';
import { ItemSections } from '../ItemSections';
import { ScheduleRow } from '../schedules/ScheduleRow';

function ChecklistSummaryCard({ checklist }: { checklist: ChecklistTemplateDetail }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Row wrap>
        <Badge
          tone="accent"
          icon="list"
          label={t('inspections.itemCount', { count: checklist.items.length })}
        />
        {checklist.archived && (
          <Badge tone="neutral" icon="archive" label={t('inspections.checklists.archivedBadge')} />
        )}
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle">
          {checklist.name}
        </Text>
        <Text variant="caption" color="secondary">
          {t('inspections.checklists.updated', { time: formatDateTime(checklist.updatedAt) })}
        </Text>
      </Column>
    </Card>
  );
}

export function ChecklistDetailScreen({ route, navigation }: ScreenProps<'ChecklistDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const query = useChecklistQuery(id);
  const editMutation = useEditChecklistMutation();

  function setArchived({ version }: ChecklistTemplateDetail, archived: boolean) {
    const message = t(
      archived ? 'inspections.checklists.archived' : 'inspections.checklists.restored',
    );
    editMutation.mutate(
      { id, version, archived },
      { onSuccess: () => showToast(message), onError: showError },
    );
  }

  async function confirmArchiving(checklist: ChecklistTemplateDetail) {
    const isConfirmed = await dialogs.confirm({
      title: t('inspections.checklists.archiveTitle', { name: checklist.name }),
      message: t('inspections.checklists.archiveMessage'),
      confirmLabel: t('inspections.checklists.archive'),
      isDestructive: true,
    });
    if (isConfirmed) setArchived(checklist, true);
  }

  function renderFooter(checklist: ChecklistTemplateDetail) {
    if (checklist.allowedActions.includes('restore')) {
      return (
        <Button
          label={t('inspections.checklists.restore')}
          isLoading={editMutation.isPending}
          onPress={() => setArchived(checklist, false)}
        />
      );
    }
    return (
      checklist.allowedActions.includes('start') && (
        <Button
          icon="play"
          label={t('inspections.start')}
          onPress={() => navigation.navigate('InspectionStart', { templateId: id })}
        />
      )
    );
  }

  function renderChecklist(checklist: ChecklistTemplateDetail) {
    const { allowedActions, schedules } = checklist;
    const canEdit = allowedActions.includes('edit');
    const canSchedule = allowedActions.includes('schedule');
    return (
      <>
        <HeaderActions>
          <MenuButton
            isLoading={editMutation.isPending}
            actions={[
              canEdit && {
                label: t('inspections.checklists.edit'),
                icon: 'create-outline',
                onPress: () => navigation.navigate('ChecklistForm', { id }),
              },
              canEdit && {
                label: t('inspections.checklists.copy'),
                icon: 'copy-outline',
                onPress: () => navigation.navigate('ChecklistForm', { id, isCopy: true }),
              },
              {
                label: t('inspections.checklists.pastInspections'),
                icon: 'time-outline',
                onPress: () => navigation.push('InspectionList', { filters: { templateId: id } }),
              },
              allowedActions.includes('archive') && {
                label: t('inspections.checklists.archive'),
                icon: 'archive-outline',
                isDestructive: true,
                onPress: () => confirmArchiving(checklist),
              },
            ]}
          />
        </HeaderActions>
        <ChecklistSummaryCard checklist={checklist} />
        {(canSchedule || schedules.length > 0) && (
          <Section title={t('inspections.schedules.title')}>
            <RowGroup>
              {schedules.map((schedule) => (
                <ScheduleRow key={schedule.id} schedule={schedule} title={schedule.site.name} />
              ))}
              {canSchedule && (
                <ListRow
                  icon="add"
                  title={t('inspections.schedules.add')}
                  subtitle={t('inspections.schedules.addHint')}
                  onPress={() => navigation.navigate('InspectionScheduleForm', { templateId: id })}
                />
              )}
            </RowGroup>
          </Section>
        )}
        <ItemSections
          items={checklist.items}
          defaultTitle={t('inspections.checklists.items')}
          renderItem={({ number, text }) => <Text style={styles.item}>{`${number}. ${text}`}</Text>}
        />
        <Timeline recordType="checklistTemplate" events={checklist.auditEvents} />
      </>
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {renderChecklist}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.md } });
