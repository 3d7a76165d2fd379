import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Incident } from '../../api/generated/lanyard.schemas';
import { useCloseIncidentMutation, useIncidentQuery } from '../../api/incidents';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OptionalTextSchema } from '../../features/forms/field-schemas';
import { FormTextField } from '../../features/forms/FormFields';
import { SubmitButton } from '../../features/forms/FormScreen';
import { useOnlineForm } from '../../features/forms/use-online-form';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { ClosureChecklist, countClosureBlockers } from './ClosureChecklist';

const ClosureSchema = z.object({ comment: OptionalTextSchema });

function ClosureStatus({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const blockerCount = countClosureBlockers(incident);
  const message = `${incident.number} · ${t(`incidents.types.${incident.type}`)}`;
  if (blockerCount > 0) {
    const title = t('incidents.closure.blocked', { count: blockerCount });
    return <Notice tone="warning" icon="lock-closed" title={title} message={message} />;
  }
  const titleKey = incident.status === 'closed' ? 'alreadyClosed' : 'ready';
  return <Notice tone="success" title={t(`incidents.closure.${titleKey}`)} message={message} />;
}

export function IncidentClosureScreen({ route }: ScreenProps<'IncidentClosure'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useIncidentQuery(id);
  const { refetch } = query;
  // Other users finish the blocking tasks, so the cached checklist may be out of date.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const closure = useCloseIncidentMutation(id);
  const unsentItems = useOperationItems(['editIncident', 'addIncidentAction'], id);
  const controller = useOnlineForm({
    schema: ClosureSchema,
    defaultValues: { comment: '' },
    save: ({ comment }) => closure.mutateAsync(comment),
    successMessage: t('incidents.closure.closed'),
  });
  // The server refuses an unsent edit or action once the incident is closed.
  const canClose = (incident: Incident) =>
    incident.allowedActions.includes('close') && unsentItems.length === 0;
  const label = t('incidents.closure.title');

  return (
    <QueryScreen
      query={query}
      renderFooter={(incident) =>
        canClose(incident) ? (
          <SubmitButton controller={controller} submitLabel={label} submitIcon="checkmark-done" />
        ) : (
          <Button icon="lock-closed" label={label} disabled onPress={controller.submit} />
        )
      }
    >
      {(incident) => (
        <>
          {unsentItems.length > 0 ? (
            <UnsentRows items={unsentItems} />
          ) : (
            <ClosureStatus incident={incident} />
          )}
          <ClosureChecklist incident={incident} />
          {canClose(incident) && (
            <FormTextField
              control={controller.form.control}
              name="comment"
              label={t('incidents.closure.comment')}
              multiline
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
