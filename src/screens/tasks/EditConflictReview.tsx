import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Timeline } from '../../features/timeline/Timeline';
import { useFormatters } from '../../features/use-formatters';
import { useGetUserName } from '../../features/users/use-user-options';
import type { LocalTask } from './local-task';
import {
  createEditValues,
  listConflictingFields,
  mergeEditValues,
  type Resolution,
  type Resolutions,
  type TaskEditValues,
  type TaskFieldName,
} from './task-edit';
import type { TaskFields } from './task-fields';

/** Each increment of a task's version has one audit event with one of these actions. */
const EDIT_ACTIONS = ['edited', 'reassigned'];

interface EditConflictReviewProps {
  values: TaskEditValues;
  latestTask: LocalTask;
  onResolve: (mergedValues: TaskEditValues) => void;
}

/** Shows the edits that the user missed, and asks whose value to keep where both changed a field. */
export function EditConflictReview({ values, latestTask, onResolve }: EditConflictReviewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getUserName = useGetUserName();
  const [choices, setChoices] = useState<Resolutions>({});
  const latest = createEditValues(latestTask);
  const conflictingFields = listConflictingFields(values, latest);
  const missedEdits = latestTask.auditEvents
    .filter((event) => EDIT_ACTIONS.includes(event.action))
    .slice(values.base.version - 1);

  // The first is the default, so saving without a choice keeps both users' descriptions.
  const listResolutions = (name: TaskFieldName): Resolution[] =>
    name === 'description' ? ['both', 'mine', 'theirs'] : ['mine', 'theirs'];
  const resolutions: Resolutions = Object.fromEntries(
    conflictingFields.map((name) => [name, choices[name] ?? listResolutions(name)[0]]),
  );

  function formatValue(name: TaskFieldName, fields: TaskFields): string {
    if (name === 'priority') return t(`tasks.priority.${fields.priority}`);
    if (name === 'dueDate') return formatDate(fields.dueDate);
    if (name === 'assigneeId') return getUserName(fields.assigneeId);
    return fields[name] || t('common.none');
  }

  return (
    <Screen
      footer={
        <Button
          label={t('tasks.conflict.save')}
          onPress={() => onResolve(mergeEditValues(values, latest, resolutions))}
        />
      }
    >
      <Notice
        tone="warning"
        icon="git-compare"
        title={t('tasks.conflict.title')}
        message={t(
          conflictingFields.length > 0 ? 'tasks.conflict.choose' : 'tasks.conflict.noOverlap',
        )}
      />
      {conflictingFields.map((name) => (
        <Section key={name} title={t(`tasks.fields.${name === 'assigneeId' ? 'assignee' : name}`)}>
          <RowGroup>
            {listResolutions(name).map((resolution) => (
              <CheckRow
                key={resolution}
                role="radio"
                title={t(`tasks.conflict.keep.${resolution}`)}
                subtitle={
                  resolution === 'both'
                    ? t('tasks.conflict.bothHint')
                    : formatValue(name, resolution === 'mine' ? values : latest)
                }
                isChecked={resolutions[name] === resolution}
                onPress={() => setChoices({ ...choices, [name]: resolution })}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Timeline recordType="task" events={missedEdits} title={t('tasks.conflict.theirChanges')} />
    </Screen>
  );
}
