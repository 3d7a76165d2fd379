import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InspectionSchedule } from '../../../api/generated/lanyard.schemas';
import { useSchedulesQuery } from '../../../api/inspections';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { PillRow } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { StateMessage } from '../../../components/StateMessage';
import { useHasPermission } from '../../../features/access';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import { SiteFilterPill } from '../../../features/sites/SiteFilterPill';
import { useActiveSite, useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { ScheduleRow } from './ScheduleRow';

const STATES_BY_URGENCY = ['overdue', 'due', 'upcoming'] as const;

function ScheduleSections({
  schedules,
  showsSite,
}: {
  schedules: InspectionSchedule[];
  showsSite: boolean;
}) {
  const { t } = useTranslation();
  if (schedules.length === 0) {
    return (
      <StateMessage
        icon="repeat"
        title={t('inspections.schedules.emptyTitle')}
        message={t('inspections.schedules.emptyMessage')}
      />
    );
  }
  return STATES_BY_URGENCY.map((state) => {
    const rows = schedules
      .filter((schedule) => schedule.state === state)
      .map((schedule) => (
        <ScheduleRow
          key={schedule.id}
          schedule={schedule}
          title={
            showsSite ? `${schedule.templateName} · ${schedule.site.name}` : schedule.templateName
          }
        />
      ));
    return (
      rows.length > 0 && (
        <Section
          key={state}
          title={`${t(`inspections.schedules.state.${state}`)} · ${rows.length}`}
        >
          <RowGroup>{rows}</RowGroup>
        </Section>
      )
    );
  });
}

export function ScheduleListScreen({ navigation }: ScreenProps<'InspectionScheduleList'>) {
  const { t } = useTranslation();
  const canEdit = useHasPermission('checklists.edit');
  const hasSeveralSites = useUser().sites.length > 1;
  const [siteId, setSiteId] = useState(useActiveSite()?.id);
  const query = useSchedulesQuery(siteId);
  return (
    <QueryScreen
      query={query}
      header={
        hasSeveralSites && (
          <PillRow>
            <SiteFilterPill siteId={siteId} onChange={setSiteId} />
          </PillRow>
        )
      }
      renderFooter={() =>
        canEdit && (
          <Button
            icon="add"
            label={t('inspections.schedules.new')}
            onPress={() => navigation.navigate('InspectionScheduleForm', { siteId })}
          />
        )
      }
    >
      {({ items }) => <ScheduleSections schedules={items} showsSite={siteId === undefined} />}
    </QueryScreen>
  );
}
