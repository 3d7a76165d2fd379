import { getIncidentQueryKey, useIncidentQuery } from '../../api/incidents';
import { QueryGate } from '../../features/queries/QueryScreen';
import { CorrectiveActionForm } from '../../features/safety-records/CorrectiveActionForm';
import type { ScreenProps } from '../../types/routes';

export function IncidentActionScreen({ route }: ScreenProps<'IncidentActionForm'>) {
  return (
    <QueryGate query={useIncidentQuery(route.params.id)}>
      {({ id, site, number, rootCause, description }) => (
        <CorrectiveActionForm
          operation="addIncidentAction"
          source={{
            id,
            siteId: site.id,
            name: number,
            text: rootCause ?? description,
            queryKey: getIncidentQueryKey(id),
          }}
        />
      )}
    </QueryGate>
  );
}
