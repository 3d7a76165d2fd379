import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  InspectionFrequency,
  type InspectionSchedule,
} from '../../../api/generated/lanyard.schemas';
import {
  useChecklistsQuery,
  useCreateScheduleMutation,
  useEditScheduleMutation,
  useInspectorsQuery,
} from '../../../api/inspections';
import { RowGroup } from '../../../components/Card';
import { HeaderActions } from '../../../components/HeaderActions';
import { ListRow } from '../../../components/ListRow';
import { useHasPermission } from '../../../features/access';
import { createChoiceSchema } from '../../../features/forms/choice-schema';
import { FormDateField } from '../../../features/forms/DateFields';
import { FormChipField, FormSelectField, FormSiteField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useOnlineForm } from '../../../features/forms/use-online-form';
import { createEnumOptions, createRecordOptions } from '../../../features/options';
import { QueryPlaceholder } from '../../../features/queries/QueryStatus';
import { SiteGate } from '../../../features/sites/SiteGate';
import { useFormatters } from '../../../features/use-formatters';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';

const ScheduleSchema = z.object({
  templateId: createChoiceSchema(z.string()),
  siteId: z.string(),
  inspectorId: createChoiceSchema(z.string()),
  frequency: z.enum(InspectionFrequency),
  startDate: z.string(),
});

interface ScheduleFormProps {
  defaultSiteId: string;
  templateId?: string;
  schedule?: InspectionSchedule;
}

function ScheduleForm({ defaultSiteId, templateId, schedule }: ScheduleFormProps) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const user = useUser();
  const canInspect = useHasPermission('inspections.run');
  const createMutation = useCreateScheduleMutation();
  const editMutation = useEditScheduleMutation();
  const controller = useOnlineForm({
    schema: ScheduleSchema,
    defaultValues: {
      templateId: schedule?.templateId ?? templateId ?? null,
      siteId: schedule?.site.id ?? defaultSiteId,
      inspectorId: schedule?.inspector.id ?? (canInspect ? user.id : null),
      frequency: schedule?.frequency ?? 'weekly',
      startDate: schedule?.startDate ?? getToday(),
    },
    save: (values) => {
      if (!schedule) return createMutation.mutateAsync(values);
      const { inspectorId, frequency, startDate } = values;
      return editMutation.mutateAsync({
        id: schedule.id,
        version: schedule.version,
        inspectorId,
        frequency,
        startDate,
      });
    },
    successMessage: t('inspections.schedules.saved'),
    inlineRefusalFields: ['templateId', 'inspectorId'],
  });
  const { control } = controller.form;
  const checklists = useChecklistsQuery().data?.items ?? [];
  const inspectorsQuery = useInspectorsQuery(useWatch({ control, name: 'siteId' }));
  const inspectors = inspectorsQuery.data?.items ?? [];

  return (
    <FormScreen controller={controller} submitLabel={t('inspections.schedules.save')}>
      {schedule ? (
        <>
          <HeaderActions title={t('inspections.schedules.edit')} />
          <RowGroup>
            <ListRow icon="clipboard" title={schedule.templateName} subtitle={schedule.site.name} />
          </RowGroup>
        </>
      ) : (
        <>
          <FormSelectField
            control={control}
            name="templateId"
            icon="clipboard-outline"
            label={t('inspections.checklist')}
            options={createRecordOptions(checklists)}
          />
          <FormSiteField control={control} name="siteId" />
        </>
      )}
      <FormSelectField
        control={control}
        name="inspectorId"
        icon="person-outline"
        label={t('inspections.inspector')}
        options={inspectors.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
          hasAvatar: true,
        }))}
      />
      {inspectorsQuery.isLoadingError && <QueryPlaceholder query={inspectorsQuery} />}
      <FormChipField
        control={control}
        name="frequency"
        label={t('inspections.schedules.repeats')}
        options={createEnumOptions(InspectionFrequency, (value) =>
          t(`inspections.schedules.frequency.${value}`),
        )}
      />
      <FormDateField
        control={control}
        name="startDate"
        label={t('inspections.schedules.startDate')}
        hint={t('inspections.schedules.startDateHint')}
      />
    </FormScreen>
  );
}

export function ScheduleFormScreen({ route }: ScreenProps<'InspectionScheduleForm'>) {
  return (
    <SiteGate>
      {(site) => <ScheduleForm {...route.params} defaultSiteId={route.params?.siteId ?? site.id} />}
    </SiteGate>
  );
}
