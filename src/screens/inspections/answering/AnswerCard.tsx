import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { InspectionResult } from '../../../api/generated/lanyard.schemas';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ResultButtons } from '../../../components/ResultButtons';
import { Text } from '../../../components/Text';
import { PhotoGrid } from '../../../features/photos/PhotoGrid';
import { radii, sizes, spacing } from '../../../theme/theme';
import { createStyleHook, useTheme } from '../../../theme/theme-context';
import { typography } from '../../../theme/typography';
import { MAX_TEXT_LENGTH } from '../../../utils/limits';
import { RESULT_STYLES } from '../inspection-results';
import type { AnswerFormValues, AnswerValues } from './answer-values';
import { CorrectiveActionRow } from './CorrectiveActionRow';

interface AnswerCardProps {
  form: UseFormReturn<AnswerFormValues, unknown, AnswerFormValues>;
  index: number;
  text: string;
  siteId: string;
  /** The number of the task from an earlier submission, which a fail does not create again. */
  taskNumber: string | undefined;
  onAnswer: (index: number) => void;
}

/** Subscribes to its own answer alone, so that the other cards do not render when it changes. */
export function AnswerCard({ form, index, text, siteId, taskNumber, onAnswer }: AnswerCardProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const name = `answers.${index}` as const;
  const { field } = useController({ control: form.control, name });
  const [isCommentOpen, setIsCommentOpen] = useState(false);
  const [isPhotoPickerOpen, setIsPhotoPickerOpen] = useState(false);
  const { result, comment, photo } = field.value;
  const number = index + 1;
  const showsComment = isCommentOpen || comment !== '' || photo !== null || result === 'fail';
  const showsPhotoLink = photo === null && !isPhotoPickerOpen;

  // Sheets and the camera report after later renders, so the answer is read from the form.
  const changeAnswer = (changes: Partial<AnswerValues>) =>
    field.onChange({ ...form.getValues(name), ...changes });

  function selectResult(newResult: InspectionResult) {
    changeAnswer({ result: newResult });
    onAnswer(index);
    void selectionAsync();
  }

  return (
    <Card>
      <Text variant="cardTitle">{`${number}. ${text}`}</Text>
      <ResultButtons
        label={`${number}. ${text}`}
        options={Object.values(InspectionResult).map((value) => ({
          ...RESULT_STYLES[value],
          value,
          label: t(`inspections.result.${value}`),
        }))}
        value={result}
        onChange={selectResult}
      />
      {showsComment && (
        <Row align="flex-start">
          {photo !== null && (
            <PhotoGrid photoIds={[photo]} onRemove={() => changeAnswer({ photo: null })} />
          )}
          <TextInput
            aria-label={t('inspections.commentOn', { number })}
            placeholder={t('inspections.commentPlaceholder')}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            multiline
            autoFocus={isCommentOpen}
            value={comment}
            onFocus={() => setIsCommentOpen(true)}
            onChangeText={(newComment) => changeAnswer({ comment: newComment })}
            style={styles.comment}
          />
        </Row>
      )}
      {comment.length > MAX_TEXT_LENGTH && (
        <FieldError message={t('validation.tooLong', { maximum: MAX_TEXT_LENGTH })} />
      )}
      {photo === null && isPhotoPickerOpen && (
        <PhotoGrid
          photoIds={[]}
          maxCount={1}
          onAdd={([photoId]) => changeAnswer({ photo: photoId })}
        />
      )}
      {(!showsComment || showsPhotoLink) && (
        <Row gap="xl" wrap style={styles.links}>
          {!showsComment && (
            <Button
              variant="link"
              icon="create-outline"
              label={t('inspections.addComment')}
              accessibilityLabel={t('inspections.commentOn', { number })}
              onPress={() => setIsCommentOpen(true)}
            />
          )}
          {showsPhotoLink && (
            <Button
              variant="link"
              icon="camera-outline"
              label={t('inspections.addPhoto')}
              accessibilityLabel={t('inspections.photoOf', { number })}
              onPress={() => setIsPhotoPickerOpen(true)}
            />
          )}
        </Row>
      )}
      {taskNumber !== undefined && (
        <Notice
          tone="neutral"
          icon="flag"
          message={t('inspections.existingAction', { number: taskNumber })}
        />
      )}
      {taskNumber === undefined && result === 'fail' && (
        <CorrectiveActionRow siteId={siteId} action={field.value} onChange={changeAnswer} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  comment: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.thumbnail,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.input,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    textAlignVertical: 'top',
  },
  links: { marginVertical: -spacing.md, rowGap: 0 },
}));
