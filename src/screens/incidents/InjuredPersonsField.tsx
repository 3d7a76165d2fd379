import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InjuryOutcome } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { useOptionPicker } from '../../components/OptionPicker';
import { Text } from '../../components/Text';
import { FormSelectField, FormTextField } from '../../features/forms/FormFields';
import { useUserOptions } from '../../features/users/use-user-options';
import { MAX_CREW_SIZE } from '../../utils/limits';
import { hasDayCount, type InjuredEntry } from './injured-entries';

interface InjuredValues {
  injured: InjuredEntry[];
}

function OutcomeFields({ index }: { index: number }) {
  const { t } = useTranslation();
  const { control } = useFormContext<InjuredValues>();
  const outcome = useWatch({ control, name: `injured.${index}.outcome` });
  const options = Object.values(InjuryOutcome).map((value) => ({
    value,
    label: t(`incidents.outcomes.${value}`),
    description: t(`incidents.outcomeDescriptions.${value}`),
  }));
  return (
    <>
      <FormSelectField
        control={control}
        name={`injured.${index}.outcome`}
        label={t('incidents.injured.outcome')}
        icon="medkit-outline"
        options={options}
      />
      {hasDayCount(outcome) && (
        <FormTextField
          control={control}
          name={`injured.${index}.dayCount`}
          label={t(`incidents.injured.dayCounts.${outcome}`)}
          keyboardType="number-pad"
        />
      )}
    </>
  );
}

/** Edits `injured` of the enclosing `FormProvider`. Only an investigator records outcomes. */
export function InjuredPersonsField({ hasOutcomes = false }: { hasOutcomes?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<InjuredValues>();
  const { fields: entries, append, remove } = useFieldArray({ control, name: 'injured' });
  const { errors } = useFormState({ control, name: 'injured' });
  const { pickOption } = useOptionPicker();
  const userOptions = useUserOptions();
  const appendEntry = (userId: string | null, name: string) =>
    append({ userId, name, outcome: null, dayCount: '' });

  async function addColleague() {
    const options = userOptions.filter(
      ({ value }) => !entries.some(({ userId }) => userId === value),
    );
    const userId = await pickOption(t('incidents.injured.addColleagueLabel'), options);
    const option = options.find(({ value }) => value === userId);
    if (option) appendEntry(option.value, option.label);
  }

  const addButtonProps = {
    variant: 'secondary',
    icon: 'add',
    isCompact: true,
    disabled: entries.length >= MAX_CREW_SIZE,
    style: { flexGrow: 1 },
  } as const;
  return (
    <Field
      label={t('incidents.injured.title')}
      hint={entries.length > 0 ? t('incidents.injured.privacy') : undefined}
      error={errors.injured?.message}
    >
      {entries.map(({ id, userId, name }, index) => {
        const title = userId ? name : t('incidents.injured.visitor');
        return (
          <Card key={id}>
            <Row gap="md">
              {userId ? <Avatar name={name} /> : <IconTile name="person" tone="neutral" isRound />}
              <Text variant="bodyStrong" style={{ flex: 1 }}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="secondary"
                label={t('incidents.injured.remove', { name: title })}
                onPress={() => remove(index)}
              />
            </Row>
            {!userId && (
              <FormTextField
                control={control}
                name={`injured.${index}.name`}
                label={t('incidents.injured.visitorName')}
                autoCapitalize="words"
              />
            )}
            {hasOutcomes && <OutcomeFields index={index} />}
          </Card>
        );
      })}
      <Row wrap>
        <Button
          {...addButtonProps}
          label={t('incidents.injured.addColleague')}
          accessibilityLabel={t('incidents.injured.addColleagueLabel')}
          onPress={addColleague}
        />
        <Button
          {...addButtonProps}
          label={t('incidents.injured.addVisitor')}
          accessibilityLabel={t('incidents.injured.addVisitorLabel')}
          onPress={() => appendEntry(null, '')}
        />
      </Row>
    </Field>
  );
}
