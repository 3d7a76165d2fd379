import { useTranslation } from 'react-i18next';
import type { TaskAction } from '../../api/generated/lanyard.schemas';
import { Button, IconButton, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useDueLabel } from '../../features/tasks/use-due-label';
import { sizes } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import type { LocalTask } from './local-task';
import { useBulkActions } from './use-bulk-actions';
import { useTaskProgressActions, useTaskReviewActions } from './use-task-actions';

/** The user's next step, its alternative if there is one, and the comment button. */
export function TaskFooter({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOverdue } = useDueLabel(task);
  const { startTask, completeTask, addComment, isSubmitting } = useTaskProgressActions(task);
  const { verifyTask, reopenTask } = useTaskReviewActions(task);
  const { reassignTasks, remindAssignees, isReassigning, isReminding } = useBulkActions([task]);
  const isAllowed = (action: TaskAction) => task.allowedActions.includes(action);

  function getNextStep(): ButtonProps | undefined {
    if (isAllowed('complete'))
      return {
        label: t('tasks.actions.complete'),
        icon: 'checkmark',
        onPress: completeTask,
        isLoading: isSubmitting,
      };
    if (isAllowed('verify')) return { label: t('tasks.actions.verify'), onPress: verifyTask };
    if (isAllowed('reassign') && task.needsReassignment)
      return {
        label: t('tasks.actions.reassign'),
        onPress: reassignTasks,
        isLoading: isReassigning,
      };
    if (isAllowed('remind') && isOverdue)
      return {
        label: t('tasks.actions.remind'),
        icon: 'notifications-outline',
        onPress: remindAssignees,
        isLoading: isReminding,
      };
    return undefined;
  }

  function getAlternative(): ButtonProps | undefined {
    if (isAllowed('start'))
      return { label: t('tasks.actions.start'), onPress: startTask, disabled: isSubmitting };
    return isAllowed('reopen')
      ? { label: t('tasks.actions.reopen'), onPress: reopenTask }
      : undefined;
  }

  const nextStep = getNextStep();
  const alternative = getAlternative();
  const commentProps = {
    icon: 'chatbubble-outline',
    label: t('common.comment'),
    onPress: addComment,
  } as const;
  if (!nextStep) return <Button variant="secondary" {...commentProps} />;
  if (!alternative) {
    return (
      <Row align="stretch" wrap>
        <Button variant="secondary" {...commentProps} icon={undefined} style={styles.secondary} />
        <Button {...nextStep} style={styles.primary} />
      </Row>
    );
  }
  return (
    <Row align="stretch" wrap>
      <IconButton {...commentProps} style={styles.iconButton} />
      <Button variant="secondary" {...alternative} style={styles.secondary} />
      <Button {...nextStep} icon={undefined} style={styles.primary} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  iconButton: {
    height: sizes.primaryButton,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3 },
}));
