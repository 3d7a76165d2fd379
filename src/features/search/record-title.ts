import { t } from 'i18next';
import { ObservationCategory, type AssistantCitation } from '../../api/generated/lanyard.schemas';

/** The server titles an observation that has no note with its category's enum value. */
export function getRecordTitle({
  recordType,
  title,
}: Pick<AssistantCitation, 'recordType' | 'title'>): string {
  const category = Object.values(ObservationCategory).find((value) => value === title);
  return recordType === 'observation' && category
    ? t(`observations.categories.${category}`)
    : title;
}
