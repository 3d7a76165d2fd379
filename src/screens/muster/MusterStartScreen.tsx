import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { hasErrorCode } from '../../api/errors';
import { MusterKind, type Site } from '../../api/generated/lanyard.schemas';
import { useStartMusterMutation } from '../../api/muster';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/Field';
import { CheckRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { hasAccess } from '../../features/access';
import { OptionalTextSchema } from '../../features/forms/field-schemas';
import { FormSiteField, FormSwitchField, FormTextField } from '../../features/forms/FormFields';
import { SubmitButton } from '../../features/forms/FormScreen';
import { useOnlineForm } from '../../features/forms/use-online-form';
import { SiteGate } from '../../features/sites/SiteGate';
import { useIsOnline } from '../../store/connection-store';
import { useUser } from '../../store/session-store';
import { CachedHeadcountNotice } from './MusterParts';

const NewMusterSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  kind: z.enum(MusterKind),
  instructions: OptionalTextSchema,
  suspendPermits: z.boolean(),
});

const KIND_CHOICES = [
  { kind: 'emergency', icon: 'warning', tone: 'danger' },
  { kind: 'drill', icon: 'stopwatch', tone: 'info' },
] as const;

function MusterStartForm({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasPermits = hasAccess(useUser(), { moduleId: 'permits' });
  const start = useStartMusterMutation();
  const openMuster = (id: string) =>
    navigation.dispatch(StackActions.replace('MusterDetail', { id }));
  // The kind has no default, so that a drill is never announced as an emergency, or the reverse.
  const controller = useOnlineForm({
    schema: NewMusterSchema,
    defaultValues: {
      id: randomUUID(),
      siteId: site.id,
      instructions: '',
      suspendPermits: hasPermits,
    },
    save: start.mutateAsync,
    successMessage: t('muster.start.success'),
    onSaved: (muster) => openMuster(muster.id),
  });
  const { control } = controller.form;
  const siteId = useWatch({ control, name: 'siteId' });
  const runningMusterId =
    hasErrorCode(start.error, 'MUSTER_ALREADY_RUNNING') && start.error.body.details.musterId;

  return (
    <Screen
      footer={
        <>
          <SubmitButton
            controller={controller}
            submitLabel={t('muster.start.submit')}
            submitIcon="megaphone"
          />
          {typeof runningMusterId === 'string' && (
            <Button
              variant="secondary"
              label={t('muster.start.openRunning')}
              onPress={() => openMuster(runningMusterId)}
            />
          )}
        </>
      }
    >
      {!isOnline && <CachedHeadcountNotice siteId={siteId} />}
      <Notice
        tone="warning"
        title={t('muster.start.alarmTitle')}
        message={t('muster.start.alarmMessage')}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field: { value, onChange, ref }, fieldState: { error } }) => (
          <Field
            label={t('muster.start.kind')}
            error={error && t('muster.start.kindRequired')}
            fieldRef={ref}
          >
            <RowGroup>
              {KIND_CHOICES.map(({ kind, ...appearance }) => (
                <CheckRow
                  key={kind}
                  {...appearance}
                  role="radio"
                  title={t(`muster.kinds.${kind}`)}
                  subtitle={t(`muster.start.kindHints.${kind}`)}
                  isChecked={value === kind}
                  onPress={() => onChange(kind)}
                />
              ))}
            </RowGroup>
          </Field>
        )}
      />
      <FormSiteField control={control} name="siteId" />
      {hasPermits && (
        <RowGroup>
          <FormSwitchField
            control={control}
            name="suspendPermits"
            icon="hand-left"
            label={t('muster.permits.suspend')}
            hint={t('muster.permits.suspendHint')}
          />
        </RowGroup>
      )}
      <FormTextField
        control={control}
        name="instructions"
        label={t('muster.start.instructions')}
        placeholder={t('muster.start.instructionsPlaceholder')}
        multiline
      />
    </Screen>
  );
}

export function MusterStartScreen() {
  return <SiteGate>{(site) => <MusterStartForm site={site} />}</SiteGate>;
}
