import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useDeleteTaskMutation,
  useReopenTaskMutation,
  useVerifyTaskMutation,
} from '../../api/tasks';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { useTextPrompt } from '../../features/forms/use-text-prompt';
import { useOutboxAction } from '../../features/outbox/use-outbox-action';
import { useServices } from '../../services/services';
import type { LocalTask } from './local-task';
import { getTaskRequestOptions } from './use-task';

const getCaptureTime = () => new Date().toISOString();

/** The actions that go through the outbox, and so work offline. */
export function useTaskProgressActions(task: LocalTask) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const promptForText = useTextPrompt();
  const { submitAction, isSubmitting } = useOutboxAction();
  const { id, title } = task;
  const requestOptions = getTaskRequestOptions(id);

  function startTask() {
    return submitAction(
      {
        ...requestOptions,
        operation: 'startTask',
        args: [id, { capturedAt: getCaptureTime() }],
        title: t('tasks.unsent.start', { title }),
        icon: 'play',
      },
      t('tasks.toast.started'),
    );
  }

  async function completeTask() {
    if (task.corrective) return navigation.navigate('TaskCompletion', { id });
    const isConfirmed = await dialogs.confirm({
      title: t('tasks.completion.confirmTitle'),
      message: title,
      confirmLabel: t('tasks.actions.complete'),
    });
    if (!isConfirmed) return;
    await submitAction(
      {
        ...requestOptions,
        operation: 'completeTask',
        args: [id, { capturedAt: getCaptureTime() }],
        title: t('tasks.unsent.complete', { title }),
        icon: 'checkmark',
      },
      t('tasks.toast.completed'),
    );
  }

  function addComment() {
    return promptForText({
      key: `task.comment.${id}`,
      title: t('tasks.comment.title'),
      label: t('common.commentLabel'),
      submitLabel: t('common.send'),
      onSubmit: (comment) =>
        submitAction(
          {
            ...requestOptions,
            operation: 'addTaskComment',
            args: [id, { comment, capturedAt: getCaptureTime() }],
            title: t('tasks.unsent.comment', { title }),
            text: comment,
            icon: 'chatbubble',
          },
          t('tasks.toast.commented'),
        ),
    });
  }

  function addPhotos(photoIds: string[]) {
    return submitAction(
      {
        ...requestOptions,
        operation: 'addTaskPhotos',
        args: [id, { photos: photoIds, capturedAt: getCaptureTime() }],
        title: t('tasks.unsent.photos', { title }),
        icon: 'camera',
        photoIds,
      },
      t('tasks.toast.photosAdded', { count: photoIds.length }),
    );
  }

  return {
    startTask: () => void startTask().catch(showError),
    completeTask: () => void completeTask().catch(showError),
    addComment: () => void addComment(),
    addPhotos: (photoIds: string[]) => void addPhotos(photoIds).catch(showError),
    isSubmitting,
  };
}

/** Verification needs a connection. Each prompt shows its own error and keeps its text. */
export function useTaskReviewActions({ id, assignee }: LocalTask) {
  const { t } = useTranslation();
  const promptForText = useTextPrompt();
  const verifyMutation = useVerifyTaskMutation(id);
  const reopenMutation = useReopenTaskMutation(id);
  const name = assignee.displayName;

  async function verifyTask() {
    const isVerified = await promptForText({
      key: `task.verify.${id}`,
      title: t('tasks.verification.title'),
      message: t('tasks.verification.message'),
      label: t('tasks.verification.label'),
      submitLabel: t('tasks.verification.submit'),
      isOptional: true,
      onSubmit: verifyMutation.mutateAsync,
    });
    if (isVerified) showToast(t('tasks.toast.verified'));
  }

  async function reopenTask() {
    const isReopened = await promptForText({
      key: `task.reopen.${id}`,
      title: t('tasks.actions.reopen'),
      label: t('tasks.reopening.label'),
      submitLabel: t('tasks.reopening.submit', { name }),
      onSubmit: reopenMutation.mutateAsync,
    });
    if (isReopened) showToast(t('tasks.toast.reopened', { name }));
  }

  return { verifyTask, reopenTask };
}

export function useTaskDeletion({ id, corrective }: LocalTask) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const promptForText = useTextPrompt();
  const mutation = useDeleteTaskMutation(id);

  function deleteWithReason() {
    return promptForText({
      key: `task.delete.${id}`,
      title: t('tasks.deletion.actionTitle'),
      message: t('tasks.deletion.actionMessage'),
      label: t('common.reason'),
      submitLabel: t('tasks.deletion.actionSubmit'),
      isDestructive: true,
      onSubmit: mutation.mutateAsync,
    });
  }

  async function deleteAfterConfirmation() {
    const isConfirmed = await dialogs.confirm({
      title: t('tasks.deletion.title'),
      message: t('tasks.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await mutation.mutateAsync(undefined);
    return isConfirmed;
  }

  async function deleteTask() {
    const isDeleted = await (corrective ? deleteWithReason() : deleteAfterConfirmation());
    if (!isDeleted) return;
    showToast(t('tasks.toast.deleted'));
    navigation.goBack();
  }

  return { deleteTask: () => void deleteTask().catch(showError), isDeleting: mutation.isPending };
}
