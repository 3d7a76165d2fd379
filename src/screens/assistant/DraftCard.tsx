import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AssistantDraft, AssistantJhaDraft } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { hasAccess } from '../../features/access';
import type { AccessRule } from '../../modules';
import { useUser } from '../../store/session-store';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';

const MAX_PREVIEW_STEP_COUNT = 3;

const FORM_ACCESS: Record<AssistantDraft['type'], AccessRule> = {
  incidentDescription: { moduleId: 'incidents', permissions: ['incidents.report'] },
  jhaSteps: { moduleId: 'jhas', permissions: ['jhas.write'] },
};

function JhaPreview({ draft: { job, steps } }: { draft: AssistantJhaDraft }) {
  const { t } = useTranslation();
  const hiddenStepCount = steps.length - MAX_PREVIEW_STEP_COUNT;
  return (
    <>
      <Text variant="cardTitle">{job}</Text>
      {steps.slice(0, MAX_PREVIEW_STEP_COUNT).map(({ text, hazard, control }, index) => (
        <Column key={index} gap="none">
          <Text variant="bodyStrong">
            {index + 1}. {text}
          </Text>
          <Text variant="caption" color="secondary">
            {t('jhas.fields.hazard')}: {hazard}
          </Text>
          <Text variant="caption" color="secondary">
            {t('jhas.fields.control')}: {control}
          </Text>
        </Column>
      ))}
      {hiddenStepCount > 0 && (
        <Text variant="captionStrong" color="secondary">
          {t('assistant.moreSteps', { count: hiddenStepCount })}
        </Text>
      )}
    </>
  );
}

/** Hands the draft to its form. The user saves it there, or not at all. */
export function DraftCard({ draft }: { draft: AssistantDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const canOpenForm = hasAccess(useUser(), FORM_ACCESS[draft.type]);

  function openForm() {
    if (draft.type === 'jhaSteps') {
      const steps = draft.steps.map((step) => ({ ...step, riskBefore: null, riskAfter: null }));
      navigation.navigate('JhaForm', { job: draft.job, steps });
    } else {
      navigation.navigate('IncidentForm', { description: draft.description });
    }
  }

  return (
    <Column style={styles.card}>
      <Row>
        <Badge tone="warning" icon="create" label={t(`assistant.draftTypes.${draft.type}`)} />
      </Row>
      {draft.type === 'jhaSteps' ? (
        <JhaPreview draft={draft} />
      ) : (
        <Text selectable>{draft.description}</Text>
      )}
      {canOpenForm && <Button isCompact label={t('assistant.reviewDraft')} onPress={openForm} />}
      <Text variant="caption" color="secondary">
        {t(canOpenForm ? 'assistant.nothingSaved' : 'assistant.formNotPermitted')}
      </Text>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
