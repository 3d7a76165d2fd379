import { useTranslation } from 'react-i18next';
import type { InspectionSchedule } from '../../../api/generated/lanyard.schemas';
import { useSchedulesQuery } from '../../../api/inspections';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { StateMessage } from '../../../components/StateMessage';
import { useHasPermission } from '../../../features/access';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { ScheduleRow } from './ScheduleRow';

const STATES_BY_URGENCY = ['overdue', 'due', 'upcoming'] as const;

function ScheduleSections({ schedules }: { schedules: InspectionSchedule[] }) {
  const { t } = useTranslation();
  const hasSeveralSites = useUser().sites.length > 1;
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
            hasSeveralSites
              ? `${schedule.templateName} · ${schedule.site.name}`
              : schedule.templateName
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
  const query = useSchedulesQuery();
  return (
    <QueryScreen
      query={query}
      renderFooter={() =>
        canEdit && (
          <Button
            icon="add"
            label={t('inspections.schedules.new')}
            onPress={() => navigation.navigate('InspectionScheduleForm')}
          />
        )
      }
    >
      {({ items }) => <ScheduleSections schedules={items} />}
    </QueryScreen>
  );
}
