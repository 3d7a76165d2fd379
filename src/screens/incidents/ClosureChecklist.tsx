import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AuditEvent, Incident } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';

const READY_STYLE = { icon: 'checkmark', tone: 'success' } as const;
const BLOCKING_STYLE = { icon: 'close', tone: 'danger' } as const;

export function countClosureBlockers({ closureBlockers }: Incident): number {
  return closureBlockers.openTaskIds.length + (closureBlockers.isRootCauseMissing ? 1 : 0);
}

function DeletedActionRow({ event }: { event: AuditEvent }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const deletion = t('incidents.closure.deletedBy', {
    name: event.actor?.displayName ?? t('common.unknownUser'),
    time: formatDateTime(event.at),
  });
  return (
    <ListRow
      icon="trash-outline"
      tone="warning"
      title={String(event.changes.find(({ field }) => field === 'task')?.from ?? '')}
      subtitle={[deletion, event.comment].filter(Boolean).join('\n')}
    />
  );
}

/** The conditions for closing, and what the investigator should know before closing. */
export function ClosureChecklist({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const { tasks, deletedTaskEvents, closureBlockers } = incident;
  const { isRootCauseMissing, openTaskIds } = closureBlockers;
  const totalCount = tasks.length + 1;
  const missingOutcomeCount = incident.injured.filter(({ outcome }) => outcome === null).length;
  const openFindings = () => navigation.navigate('IncidentFindings', { id: incident.id });

  return (
    <>
      <Section
        title={t('incidents.closure.checklist')}
        note={t('incidents.closure.readyCount', {
          readyCount: totalCount - countClosureBlockers(incident),
          totalCount,
        })}
      >
        <RowGroup>
          <ListRow
            {...(isRootCauseMissing ? BLOCKING_STYLE : READY_STYLE)}
            title={t(
              isRootCauseMissing
                ? 'incidents.closure.rootCauseMissing'
                : 'incidents.closure.rootCauseRecorded',
            )}
            subtitle={incident.rootCause ?? t('incidents.closure.rootCauseMissingHint')}
            onPress={openFindings}
          />
          {tasks.map(({ id, number, title, assignee }) => {
            const isOpen = openTaskIds.includes(id);
            return (
              <ListRow
                key={id}
                {...(isOpen ? BLOCKING_STYLE : READY_STYLE)}
                title={title}
                subtitle={t(
                  isOpen ? 'incidents.closure.taskOpen' : 'incidents.closure.taskFinished',
                  { number, name: assignee.displayName },
                )}
                onPress={() => openRecord('task', id)}
              />
            );
          })}
        </RowGroup>
      </Section>
      {missingOutcomeCount > 0 && (
        <Notice
          tone="warning"
          message={t('incidents.closure.outcomeMissing', { count: missingOutcomeCount })}
          onPress={openFindings}
        />
      )}
      {deletedTaskEvents.length > 0 && (
        <Section title={t('incidents.closure.deletedActions')}>
          <RowGroup>
            {deletedTaskEvents.map((event) => (
              <DeletedActionRow key={event.id} event={event} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
