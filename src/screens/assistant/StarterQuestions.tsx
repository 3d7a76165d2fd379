import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssistantStarterQuestion } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { appModules, type AppModuleName } from '../../modules';
import { sizes, spacing } from '../../theme/theme';

const QUESTION_MODULES: Record<AssistantStarterQuestion, AppModuleName> = {
  openIncidents: 'incidents',
  expiringDeviations: 'deviations',
  overdueActions: 'actionTracker',
  activePermits: 'permits',
  unsafeScaffolds: 'scaffolds',
  myTasks: 'tasks',
  nextShift: 'myShifts',
  leaveBalance: 'leave',
  draftJha: 'jhas',
  workAtHeightRules: 'workAtHeight',
};

interface StarterQuestionsProps {
  questions: AssistantStarterQuestion[];
  onAsk: (message: string) => void;
}

export function StarterQuestions({ questions, onAsk }: StarterQuestionsProps) {
  const { t } = useTranslation();
  return (
    <Column>
      <Column gap="sm" align="center" style={styles.introduction}>
        <IconTile name="sparkles" tone="accent" size={sizes.primaryButton} isRound />
        <Text role="heading" variant="screenTitle" align="center">
          {t('assistant.introTitle')}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {t('assistant.introMessage')}
        </Text>
      </Column>
      <Section title={t('assistant.tryAsking')}>
        <RowGroup>
          {questions.map((question) => (
            <ListRow
              key={question}
              icon={appModules[QUESTION_MODULES[question]].icon}
              title={t(`assistant.starters.${question}`)}
              onPress={() => onAsk(t(`assistant.starters.${question}`))}
            />
          ))}
        </RowGroup>
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
