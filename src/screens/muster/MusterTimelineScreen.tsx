import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMusterTimelineQuery } from '../../api/muster';
import { Button } from '../../components/Button';
import { HeaderActions } from '../../components/HeaderActions';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { Timeline } from '../../features/timeline/Timeline';
import type { ScreenProps } from '../../types/routes';

/** A large site has thousands of events, one or two for each person. */
const PAGE_SIZE = 50;

export function MusterTimelineScreen({ route }: ScreenProps<'MusterTimeline'>) {
  const { t } = useTranslation();
  const [eventCount, setEventCount] = useState(PAGE_SIZE);
  return (
    <QueryScreen query={useMusterTimelineQuery(route.params.id)}>
      {({ number, auditEvents }) => (
        <>
          <HeaderActions title={number} />
          <Timeline showsAll recordType="muster" events={auditEvents.slice(0, eventCount)} />
          {auditEvents.length > eventCount && (
            <Button
              variant="secondary"
              label={t('common.loadMore')}
              onPress={() => setEventCount(eventCount + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
