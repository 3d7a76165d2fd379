import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { z } from 'zod';
import type { OperationName, OperationResult } from '../../api/operations';
import { showToast } from '../../components/Toast';
import { announceOutcome } from '../../outbox/announce-outcome';
import { enqueueRequest, sendEnqueuedItem, type OutboxRequest } from '../../outbox/outbox';
import { useServices } from '../../services/services';
import { deleteDraft, findDraft, saveDraft } from '../../store/draft-store';
import { deleteOutboxItem, findOutboxItem } from '../../store/outbox-store';
import { useUser } from '../../store/session-store';
import type { IconName } from '../../types/icon-name';
import { useShowError } from '../error-messages';
import { showRefusal, type FormController } from './form-controller';

const AUTOSAVE_DELAY_MS = 300;

interface DraftFormOptions<Input extends FieldValues, Output, Name extends OperationName> {
  /** Identifies the draft among the user's others, such as `task.new` or `task.edit.<id>`. */
  draftKey: string;
  /** Names the draft and its outbox item in lists. */
  title: string;
  icon: IconName;
  schema: z.ZodType<Output, Input>;
  /** Must survive JSON. A create form holds its record's new `id` here. */
  defaultValues: Input;
  buildRequest: (
    values: Output,
  ) => Omit<OutboxRequest<Name>, 'title' | 'icon'> & { title?: string };
  successMessage: string;
  /** Fields that show a refusal whose `details.field` names them. */
  inlineRefusalFields?: Path<Input>[];
  /** `result` is undefined while the item waits in the outbox. The default goes back. */
  onSubmitted?: (values: Output, result: OperationResult<Name> | undefined) => void;
}

/** Leaves coordinates out: a GPS fix moves the pin by itself, which must not create a draft. */
function serializeEntries(values: FieldValues): string {
  return JSON.stringify(values, (key, value) =>
    key === 'lat' || key === 'lng' ? undefined : value,
  );
}

/** A form that autosaves as a draft and submits through the outbox, online or not. */
export function useDraftForm<Input extends FieldValues, Output, Name extends OperationName>(
  options: DraftFormOptions<Input, Output, Name>,
): FormController<Input, Output> {
  const { title, icon } = options;
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const showError = useShowError();
  const { id: userId } = useUser();
  const { name, params } = useRoute();
  const route = { name, params };

  // The unsent-items screen adds `outboxItemId` to reopen a failed item.
  const itemId = params && 'outboxItemId' in params ? String(params.outboxItemId) : undefined;
  const key = itemId ? `outbox.${itemId}` : options.draftKey;
  const [defaultValues] = useState(options.defaultValues);
  const [restoredValues] = useState(
    () => (findDraft(userId, key) ?? findOutboxItem(itemId ?? '')?.form)?.values,
  );
  const [isRestored, setIsRestored] = useState(restoredValues !== undefined && !itemId);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...defaultValues, ...restoredValues } as DefaultValues<Input>,
  });

  const isInOutboxRef = useRef(false);
  const writeDraft = () =>
    saveDraft({
      userId,
      key,
      title,
      icon,
      route,
      values: form.getValues(),
      savedAt: new Date().toISOString(),
    });
  const autosave = useDebouncedCallback(
    () => {
      if (isInOutboxRef.current) return;
      const isUnchanged = serializeEntries(form.getValues()) === serializeEntries(defaultValues);
      (isUnchanged ? deleteDraft(userId, key) : writeDraft()).catch(showError);
    },
    AUTOSAVE_DELAY_MS,
    { maxWait: 2000 },
  );

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => void autosave(),
    });
    const appStateSubscription = AppState.addEventListener('change', () => autosave.flush());
    const removeExitListener = navigation.addListener('beforeRemove', () => void autosave.flush());
    // The system may end the process while the camera covers the form.
    const removeBlurListener = navigation.addListener('blur', () => void autosave.flush());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      removeExitListener();
      removeBlurListener();
    };
  }, [form, autosave, navigation]);

  async function sendValues(values: Output) {
    const request = options.buildRequest(values);
    const savedForm = { route, values: form.getValues() };
    const item = await enqueueRequest(
      userId,
      { ...request, title: request.title ?? title, icon },
      { itemId, form: savedForm },
    );
    isInOutboxRef.current = true;
    await deleteDraft(userId, key);

    const outcome = await sendEnqueuedItem<Name>(services, item);
    if (!navigation.isFocused()) return announceOutcome(services, item, outcome);
    if (outcome.status === 'failed') {
      isInOutboxRef.current = false;
      await writeDraft();
      if (!itemId) await deleteOutboxItem(item.id);
      return showRefusal(form, outcome.error.body, options.inlineRefusalFields);
    }
    if (outcome.status === 'sent') showToast(options.successMessage);
    else
      showToast(
        t(request.isUrgent ? 'outbox.savedButNobodyTold' : 'outbox.savedForLater'),
        'pending',
      );
    if (options.onSubmitted)
      options.onSubmitted(values, outcome.status === 'sent' ? outcome.result : undefined);
    else navigation.goBack();
  }

  async function discardDraft() {
    const isConfirmed = await services.dialogs.confirm({
      title: t('forms.discardDraftTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset(defaultValues);
    autosave.cancel();
    setIsRestored(false);
    await deleteDraft(userId, key);
  }

  return {
    form,
    submit: () => void form.handleSubmit(sendValues)().catch(showError),
    discardDraft: isRestored ? () => void discardDraft().catch(showError) : undefined,
  };
}
