import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { hasErrorCode } from '../../api/errors';
import { refreshQueries } from '../../api/query-client';
import { useOnlineForm } from './use-online-form';

type OnlineFormOptions<Input extends FieldValues, Output, Result> = Parameters<
  typeof useOnlineForm<Input, Output, Result>
>[0];

/**
 * An online form over a stored record, whose `version` is undefined for a new one. When a newer
 * version arrives, untouched fields take its values, so a save never reverts someone else's edit.
 */
export function useEditForm<Input extends FieldValues, Output, Result>(
  version: number | undefined,
  options: OnlineFormOptions<Input, Output, Result>,
) {
  const controller = useOnlineForm({
    ...options,
    async save(values) {
      try {
        return await options.save(values);
      } catch (error) {
        if (hasErrorCode(error, 'STALE_VERSION')) await refreshQueries();
        throw error;
      }
    },
  });

  const applyStoredValues = useEffectEvent(() =>
    controller.form.reset(options.defaultValues, {
      keepDirty: true,
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    }),
  );
  const appliedVersionRef = useRef(version);
  useEffect(() => {
    if (appliedVersionRef.current === version) return;
    appliedVersionRef.current = version;
    applyStoredValues();
  }, [version]);

  return controller;
}
