import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { JhaRisk } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/Field';
import { Column, Row } from '../../components/Layout';
import { useSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormField, type FormFieldProps } from '../../features/forms/use-form-field';
import { getSeverityName, SCALE_LEVELS } from '../../features/safety-records/severity';
import { radii, sizes, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import { calculateRiskScore, getRiskLabel, getRiskTone } from './risk';

interface RiskMatrixProps {
  value: JhaRisk | null;
  onPick: (risk: JhaRisk | null) => void;
}

/** One row for each likelihood, most likely first, and one column for each severity. */
function RiskMatrix({ value, onPick }: RiskMatrixProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();

  function renderCell(likelihood: (typeof SCALE_LEVELS)[number], severity: number) {
    const score = likelihood * severity;
    const tone = getRiskTone(score);
    const isSelected = value?.likelihood === likelihood && value.severity === severity;
    return (
      <Touchable
        key={severity}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('jhas.risk.cell', {
          likelihood: t(`jhas.risk.likelihoods.${likelihood}`),
          severity: getSeverityName(severity),
          score: getRiskLabel(score),
        })}
        onPress={() => onPick({ likelihood, severity })}
        style={[
          styles.cell,
          { backgroundColor: isSelected ? colors[tone] : tints[tone], borderColor: colors[tone] },
        ]}
      >
        <Text variant="cardTitle" color={isSelected ? 'background' : tone}>
          {score}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Text color="secondary">{t('jhas.risk.hint')}</Text>
      <Row gap="xs" aria-hidden>
        {SCALE_LEVELS.map((severity) => (
          <Text
            key={severity}
            variant="badge"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.columnLabel}
          >
            {getSeverityName(severity)}
          </Text>
        ))}
      </Row>
      <Column role="radiogroup" gap="sm">
        {[...SCALE_LEVELS].reverse().map((likelihood) => (
          <Column key={likelihood} gap="xs">
            <Text variant="captionStrong" color="secondary">
              {t(`jhas.risk.likelihoods.${likelihood}`)}
            </Text>
            <Row gap="xs">{SCALE_LEVELS.map((severity) => renderCell(likelihood, severity))}</Row>
          </Column>
        ))}
      </Column>
      {value && <Button variant="link" label={t('jhas.risk.clear')} onPress={() => onPick(null)} />}
    </>
  );
}

export function RiskField<Values extends FieldValues>(
  props: FormFieldProps<Values, JhaRisk | null>,
) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const { value, onChange, fieldProps } = useFormField<Values, JhaRisk | null>(props);
  const score = calculateRiskScore(value);

  async function pickRisk() {
    const risk = await openSheet<JhaRisk | null>({ title: props.label }, (close) => (
      <RiskMatrix value={value} onPick={close} />
    ));
    if (risk !== undefined) onChange(risk);
  }

  return (
    <Column style={styles.field}>
      <SelectField
        {...fieldProps}
        value={score === null ? undefined : getRiskLabel(score)}
        placeholder={t('jhas.risk.optional')}
        onPress={pickRisk}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 150 },
  // A label stays centred on its column, and a long one reaches into its neighbours' margins.
  columnLabel: { flex: 1, marginHorizontal: -spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.badge,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
