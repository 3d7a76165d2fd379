import { type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { ChecklistItem } from '../../../api/generated/lanyard.schemas';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { HeaderActions } from '../../../components/HeaderActions';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { RecyclingList } from '../../../components/RecyclingList';
import { ScreenFooter } from '../../../components/Screen';
import { SectionHeader } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { FormController } from '../../../features/forms/form-controller';
import { RestoredDraftNotice, SubmitButton } from '../../../features/forms/FormScreen';
import { useFormatters } from '../../../features/use-formatters';
import { draftStore } from '../../../store/draft-store';
import { sizes, spacing } from '../../../theme/theme';
import { createStyleHook } from '../../../theme/theme-context';
import { countResults, describeCompliance, listResultSegments } from '../inspection-results';
import {
  findNextIncompleteIndex,
  isAnswerIncomplete,
  type AnswerFormValues,
} from './answer-values';
import { AnswerCard } from './AnswerCard';

const FOOTER_CLEARANCE = sizes.primaryButton + 2 * spacing.xxl;

type AnswerController = FormController<AnswerFormValues, AnswerFormValues>;

function KeyboardAwareList(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />;
}

function AnswerProgress({
  control,
}: {
  control: Control<AnswerFormValues, unknown, AnswerFormValues>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const answers = useWatch({ control, name: 'answers' });
  const counts = countResults(answers);
  const answeredCount = counts.passCount + counts.failCount + counts.naCount;
  const label = t('inspections.progress', { answeredCount, totalCount: answers.length });
  return (
    <Column gap="sm" style={styles.progress}>
      <Row justify="space-between">
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        {answeredCount > 0 && (
          <Text variant="captionStrong" align="right">
            {describeCompliance(counts, formatters)}
          </Text>
        )}
      </Row>
      <ProgressBar label={label} segments={listResultSegments(counts)} total={answers.length} />
    </Column>
  );
}

function AnswerHeader({ title, draftKey }: { title: string; draftKey: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSaved = draftStore.useStore(({ drafts }) => drafts.some(({ key }) => key === draftKey));
  return (
    <HeaderActions title={title}>
      {isSaved && (
        <View style={styles.savedBadge}>
          <Badge tone="neutral" icon="checkmark" label={t('common.saved')} />
        </View>
      )}
    </HeaderActions>
  );
}

interface AnswerFooterProps {
  controller: AnswerController;
  submitLabel: string;
  onShowNext: () => void;
}

function AnswerFooter({ controller, submitLabel, onShowNext }: AnswerFooterProps) {
  const { t } = useTranslation();
  const isIncomplete = useWatch({
    control: controller.form.control,
    name: 'answers',
    compute: (answers) => answers.some(isAnswerIncomplete),
  });
  return (
    <ScreenFooter>
      {isIncomplete ? (
        <Button icon="arrow-down" label={t('inspections.nextUnanswered')} onPress={onShowNext} />
      ) : (
        <SubmitButton controller={controller} submitLabel={submitLabel} submitIcon="checkmark" />
      )}
    </ScreenFooter>
  );
}

interface AnswerListProps {
  controller: AnswerController;
  title: string;
  draftKey: string;
  siteId: string;
  items: (ChecklistItem & { task?: { number: string } })[];
  submitLabel: string;
  header?: ReactNode;
  footer?: ReactElement;
}

/** The answering screen. It subscribes to no answer itself: only its parts do. */
export function AnswerList({
  controller,
  title,
  draftKey,
  siteId,
  items,
  submitLabel,
  header,
  footer,
}: AnswerListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<AnswerListProps['items'][number]>>(null);
  const currentIndexRef = useRef(-1);
  const { form } = controller;

  function setCurrentIndex(index: number) {
    currentIndexRef.current = index;
  }

  function showNextIncomplete() {
    const index = findNextIncompleteIndex(form.getValues('answers'), currentIndexRef.current);
    setCurrentIndex(index);
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <View style={styles.screen}>
      <AnswerHeader title={title} draftKey={draftKey} />
      <AnswerProgress control={form.control} />
      <RecyclingList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          // The key keeps a recycled cell from carrying its open fields to another item.
          <Column key={item.id} gap="sm" style={styles.row}>
            {item.section !== null && item.section !== items[index - 1]?.section && (
              <SectionHeader title={item.section} />
            )}
            <AnswerCard
              form={form}
              index={index}
              text={item.text}
              siteId={siteId}
              taskNumber={item.task?.number}
              onAnswer={setCurrentIndex}
            />
          </Column>
        )}
        ListHeaderComponent={
          <Column style={Boolean(header || controller.discardDraft) && styles.row}>
            <RestoredDraftNotice onDiscard={controller.discardDraft} />
            {header}
          </Column>
        }
        ListFooterComponent={<View style={styles.row}>{footer}</View>}
        renderScrollComponent={KeyboardAwareList}
      />
      <AnswerFooter
        controller={controller}
        submitLabel={submitLabel}
        onShowNext={showNextIncomplete}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  savedBadge: { paddingHorizontal: spacing.md },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
