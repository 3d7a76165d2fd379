import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskPriority } from '../../../api/generated/lanyard.schemas';
import { Button } from '../../../components/Button';
import { Field, SelectField } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useOptionPicker } from '../../../components/OptionPicker';
import { Pill } from '../../../components/Pill';
import { useSheet } from '../../../components/Sheet';
import { DueDateField } from '../../../features/tasks/DueDateField';
import { useFormatters } from '../../../features/use-formatters';
import { useGetUserName, useUserOptions } from '../../../features/users/use-user-options';
import { getDueDate, type ActionValues } from './answer-values';

interface CorrectiveActionProps {
  siteId: string;
  action: ActionValues;
  onChange: (changes: Partial<ActionValues>) => void;
}

/** Reports each change at once, so that a dismissed sheet loses nothing. */
function CorrectiveActionFields({
  siteId,
  action: initialAction,
  onChange,
}: CorrectiveActionProps) {
  const { t } = useTranslation();
  const { pickOption } = useOptionPicker();
  const userOptions = useUserOptions(siteId);
  const getUserName = useGetUserName();
  const [action, setAction] = useState(initialAction);

  function changeAction(changes: Partial<ActionValues>) {
    setAction({ ...action, ...changes });
    onChange(changes);
  }

  async function pickAssignee() {
    const assigneeId = await pickOption(t('tasks.fields.assignee'), userOptions, action.assigneeId);
    if (assigneeId) changeAction({ assigneeId });
  }

  return (
    <>
      <SelectField
        label={t('tasks.fields.assignee')}
        icon="person-outline"
        value={getUserName(action.assigneeId)}
        placeholder={t('forms.choose')}
        onPress={pickAssignee}
      />
      <Field label={t('tasks.fields.priority')}>
        <Row role="radiogroup" aria-label={t('tasks.fields.priority')} wrap>
          {Object.values(TaskPriority).map((priority) => (
            <Pill
              key={priority}
              label={t(`tasks.priority.${priority}`)}
              isSelected={priority === action.priority}
              onPress={() => changeAction({ priority })}
            />
          ))}
        </Row>
      </Field>
      <DueDateField
        priority={action.priority}
        value={action.dueDate}
        onChange={(dueDate) => changeAction({ dueDate })}
      />
    </>
  );
}

/** The task that a fail will create. It opens a sheet to change the task. */
export function CorrectiveActionRow(props: CorrectiveActionProps) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const getUserName = useGetUserName();
  const { formatDate, getToday } = useFormatters();
  const editAction = () =>
    openSheet({ title: t('tasks.correctiveAction') }, (close) => (
      <>
        <CorrectiveActionFields {...props} />
        <Button label={t('common.done')} onPress={() => close()} />
      </>
    ));
  const message = t('inspections.actionFor', {
    name: getUserName(props.action.assigneeId),
    date: formatDate(getDueDate(props.action, getToday())),
  });
  return <Notice tone="danger" icon="flag" message={message} onPress={editAction} />;
}
