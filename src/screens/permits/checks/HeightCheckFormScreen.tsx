import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import type { OperationArguments } from '../../../api/operations';
import { usePermitQuery } from '../../../api/permits';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useCaptureTime } from '../../../features/capture-time/use-capture-time';
import { FormTextField } from '../../../features/forms/FormFields';
import { FormScreen } from '../../../features/forms/FormScreen';
import { useDraftForm } from '../../../features/forms/use-draft-form';
import { QueryGate } from '../../../features/queries/QueryScreen';
import { useUser } from '../../../store/session-store';
import type { ScreenProps } from '../../../types/routes';
import { hasOwnFailedHeightCheck } from '../detail/readiness';
import { createReportOptions } from '../permit-outbox';
import { PermitReferenceCard } from '../PermitReferenceCard';
import { AnswerField, type Answer } from './AnswerField';
import {
  buildHeightCheck,
  createHeightCheckSchema,
  createHeightCheckValues,
  hasHeightFailure,
} from './height-check-form';

const RESULT_FIELDS = ['checks', 'fitness'] as const;

function HeightCheckForm({ permit }: { permit: Permit }) {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const controller = useDraftForm({
    draftKey: `permit.heightCheck.${permit.id}`,
    title: `${t('permits.height.title')} · ${permit.number}`,
    icon: 'arrow-up-circle',
    schema: createHeightCheckSchema(permit.crewIds),
    defaultValues: createHeightCheckValues(),
    buildRequest: (values) => ({
      ...createReportOptions(permit.id),
      operation: 'recordHeightCheck',
      args: [permit.id, buildHeightCheck(values)] satisfies OperationArguments<'recordHeightCheck'>,
      isUrgent: hasHeightFailure(values),
    }),
    successMessage: t('permits.height.success'),
  });
  useCaptureTime(controller.form, RESULT_FIELDS);
  const { control } = controller.form;
  const [checks, fitness] = useWatch({ control, name: ['checks', 'fitness'] });
  const hasFailure = hasHeightFailure({ checks, fitness });

  const resultAnswers: Answer[] = [
    { value: 'ok', label: t('permits.height.results.ok'), icon: 'checkmark', tone: 'success' },
    { value: 'failed', label: t('permits.height.results.failed'), icon: 'close', tone: 'danger' },
  ];
  const fitnessAnswers: Answer[] = [
    { value: 'fit', label: t('permits.height.fitness.fit'), icon: 'checkmark', tone: 'success' },
    { value: 'unfit', label: t('permits.height.fitness.unfit'), icon: 'close', tone: 'danger' },
    {
      value: 'not_climbing',
      label: t('permits.height.fitness.not_climbing'),
      icon: 'remove',
      tone: 'neutral',
    },
  ];

  return (
    <FormScreen
      controller={controller}
      submitLabel={t(hasFailure ? 'permits.height.submitFailure' : 'permits.height.submit')}
    >
      <PermitReferenceCard permit={permit} />
      {hasOwnFailedHeightCheck(permit, userId) && (
        <Notice tone="warning" message={t('permits.height.ownFailure')} />
      )}
      <Section
        title={t('permits.height.fallProtection')}
        note={t('permits.height.progress', {
          answeredCount: checks.filter(({ result }) => result).length,
          total: checks.length,
        })}
      >
        {checks.map(({ label, result }, index) => {
          const subject = t(`permits.height.checks.${label}.name`);
          return (
            <Card key={label}>
              <Text variant="cardTitle">{`${index + 1}. ${subject}`}</Text>
              <AnswerField
                control={control}
                name={`checks.${index}.result`}
                subject={subject}
                question={t(`permits.height.checks.${label}.question`)}
                answers={resultAnswers}
              />
              {result === 'failed' && (
                <FormTextField
                  control={control}
                  name={`checks.${index}.comment`}
                  label={t('permits.height.fault')}
                  multiline
                />
              )}
            </Card>
          );
        })}
      </Section>
      <Section title={t('permits.height.fitnessTitle')}>
        <Text variant="caption" color="secondary">
          {t('permits.height.fitnessHint')}
        </Text>
        {permit.crew.map(({ id, displayName }) => (
          <Card key={id}>
            <Row>
              <Avatar name={displayName} />
              <Text variant="cardTitle">{displayName}</Text>
            </Row>
            <AnswerField
              control={control}
              name={`fitness.${id}`}
              subject={displayName}
              question={t('permits.height.fitnessQuestion')}
              answers={fitnessAnswers}
            />
          </Card>
        ))}
      </Section>
      <FormTextField
        control={control}
        name="comment"
        label={t('permits.optionalComment')}
        multiline
      />
      {hasFailure && (
        <Notice
          tone="danger"
          title={t('permits.height.failureTitle')}
          message={t('permits.checks.failureMessage')}
        />
      )}
    </FormScreen>
  );
}

export function HeightCheckFormScreen({ route }: ScreenProps<'HeightCheckForm'>) {
  return (
    <QueryGate query={usePermitQuery(route.params.id)}>
      {(permit) => <HeightCheckForm permit={permit} />}
    </QueryGate>
  );
}
