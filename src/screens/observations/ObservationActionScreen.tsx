import { getObservationQueryKey, useObservationQuery } from '../../api/observations';
import { QueryGate } from '../../features/queries/QueryScreen';
import { CorrectiveActionForm } from '../../features/safety-records/CorrectiveActionForm';
import type { ScreenProps } from '../../types/routes';
import { getObservationName } from './observation-labels';

export function ObservationActionScreen({ route }: ScreenProps<'ObservationActionForm'>) {
  const { id } = route.params;
  return (
    <QueryGate query={useObservationQuery(id)}>
      {(observation) => (
        <CorrectiveActionForm
          operation="addObservationAction"
          source={{
            id,
            siteId: observation.site.id,
            name: getObservationName(observation),
            text: observation.note,
            queryKey: getObservationQueryKey(id),
          }}
        />
      )}
    </QueryGate>
  );
}
