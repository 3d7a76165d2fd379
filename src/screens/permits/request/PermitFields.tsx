import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PermitType, type Permit } from '../../../api/generated/lanyard.schemas';
import { useLinkableJhaQuery } from '../../../api/permits';
import { Section } from '../../../components/Section';
import { hasAccess } from '../../../features/access';
import { FormDateTimeField } from '../../../features/forms/DateFields';
import {
  FormMultiSelectField,
  FormSelectField,
  FormSiteField,
  FormTextField,
} from '../../../features/forms/FormFields';
import { FormTileField } from '../../../features/forms/FormTileField';
import { FormLocationField } from '../../../features/location/FormLocationField';
import { PERMIT_TYPE_ICONS } from '../../../features/permits/permit-type-icons';
import { useScaffoldOptions } from '../../../features/scaffolds/use-scaffold-options';
import { useFormatters } from '../../../features/use-formatters';
import { useUserOptions } from '../../../features/users/use-user-options';
import { useUser } from '../../../store/session-store';
import { MAX_CREW_SIZE } from '../../../utils/limits';
import { listPermitTypes } from '../permit-state';
import {
  listSuggestedHazards,
  MAX_SCAFFOLD_COUNT,
  type PermitFormValues,
  type ValidPermitValues,
} from './permit-form';
import { PillListField } from './PillListField';

interface FieldsProps {
  control: Control<PermitFormValues, unknown, ValidPermitValues>;
}

interface SiteFieldsProps extends FieldsProps {
  siteId: string;
}

function useSelectedTypes(control: FieldsProps['control']): PermitType[] {
  const [type, additionalTypes] = useWatch({ control, name: ['type', 'additionalTypes'] });
  return listPermitTypes({ type, additionalTypes });
}

export function WorkFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const mainType = useWatch({ control, name: 'type' });
  const typeOptions = Object.values(PermitType).map((type) => ({
    value: type,
    label: t(`permits.types.${type}`),
    icon: PERMIT_TYPE_ICONS[type],
  }));
  return (
    <Section title={t('permits.request.work')}>
      <FormTileField
        control={control}
        name="type"
        label={t('permits.fields.type')}
        hint={t(`permits.request.typeHints.${mainType}`)}
        options={typeOptions}
      />
      <PillListField
        control={control}
        name="additionalTypes"
        label={t('permits.request.additionalTypes')}
        hint={t('permits.request.additionalTypesHint')}
        options={typeOptions.filter(({ value }) => value !== mainType && value !== 'general')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('permits.request.job')}
        placeholder={t('permits.request.jobPlaceholder')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('permits.request.description')}
        multiline
      />
    </Section>
  );
}

export function LocationAndTimeFields({ control, siteId }: SiteFieldsProps) {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  return (
    <Section title={t('permits.request.whereAndWhen')}>
      <FormSiteField control={control} name="siteId" />
      <FormTextField
        control={control}
        name="location"
        label={t('permits.request.location')}
        placeholder={t('permits.request.locationPlaceholder')}
        icon="location-outline"
      />
      <FormLocationField
        control={control}
        name="pin"
        siteId={siteId}
        label={t('permits.request.pin')}
      />
      <FormDateTimeField
        control={control}
        name="start"
        label={t('permits.fields.start')}
        minimumDate={today}
      />
      <FormDateTimeField
        control={control}
        name="end"
        label={t('permits.fields.end')}
        hint={t('permits.request.endHint')}
        minimumDate={today}
      />
    </Section>
  );
}

export function HazardFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const selectedHazards = useWatch({ control, name: 'hazards' });
  const hazards = new Set([...listSuggestedHazards(useSelectedTypes(control)), ...selectedHazards]);
  return (
    <Section title={t('permits.fields.hazards')}>
      <PillListField
        control={control}
        name="hazards"
        label={t('permits.request.suggestedHazards')}
        options={[...hazards].map((hazard) => ({ value: hazard, label: hazard }))}
      />
      <FormTextField
        control={control}
        name="otherHazards"
        label={t('permits.request.otherHazards')}
        placeholder={t('permits.request.otherHazardsHint')}
        multiline
      />
    </Section>
  );
}

export function CrewFields({ control, siteId }: SiteFieldsProps) {
  const { t } = useTranslation();
  const types = useSelectedTypes(control);
  const userOptions = useUserOptions(siteId);
  const standbyProps = {
    control,
    options: userOptions,
    icon: 'eye-outline',
    hint: t('permits.request.standbyHint'),
  } as const;
  return (
    <Section title={t('permits.request.people')}>
      <FormMultiSelectField
        control={control}
        name="crewIds"
        label={t('permits.fields.crew')}
        icon="people-outline"
        options={userOptions}
        maxCount={MAX_CREW_SIZE}
      />
      {types.includes('confined_space') && (
        <FormSelectField
          {...standbyProps}
          name="attendantId"
          label={t('permits.fields.attendant')}
        />
      )}
      {types.includes('hot_work') && (
        <FormSelectField
          {...standbyProps}
          name="fireWatchId"
          label={t('permits.fields.fireWatch')}
        />
      )}
    </Section>
  );
}

interface LinkFieldsProps extends SiteFieldsProps {
  /** The permit being copied, whose JHA may be older than the listed ones. */
  source: Permit | undefined;
}

function JhaField({ control, siteId, source }: LinkFieldsProps) {
  const { t } = useTranslation();
  const listedJhas = useLinkableJhaQuery(siteId).data?.items ?? [];
  const sourceJha = source?.siteId === siteId && source.jha?.isVisible ? source.jha : undefined;
  const jhas = sourceJha
    ? [sourceJha, ...listedJhas.filter(({ id }) => id !== sourceJha.id)]
    : listedJhas;
  const options = jhas.map(({ id, job, number, signedCount, crewCount }) => ({
    value: id,
    label: job,
    description: t('permits.readiness.jhaSignatures', { number, signedCount, crewCount }),
  }));
  return (
    <FormSelectField
      control={control}
      name="jhaId"
      label={t('permits.fields.jha')}
      hint={t('permits.request.jhaHint')}
      icon="list-outline"
      options={[{ value: '', label: t('common.none') }, ...options]}
    />
  );
}

export function LinkFields({ control, siteId, source }: LinkFieldsProps) {
  const { t } = useTranslation();
  const user = useUser();
  const scaffoldOptions = useScaffoldOptions(siteId);
  const hasJhas = hasAccess(user, { moduleId: 'jhas' });
  const hasScaffolds = hasAccess(user, { moduleId: 'scaffolds' });
  if (!hasJhas && !hasScaffolds) return null;
  return (
    <Section title={t('permits.request.links')}>
      {hasJhas && <JhaField control={control} siteId={siteId} source={source} />}
      {hasScaffolds && (
        <FormMultiSelectField
          control={control}
          name="scaffoldIds"
          label={t('permits.fields.scaffolds')}
          hint={t('permits.request.scaffoldHint')}
          icon="layers-outline"
          options={scaffoldOptions}
          maxCount={MAX_SCAFFOLD_COUNT}
        />
      )}
    </Section>
  );
}
