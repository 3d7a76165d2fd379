import { formatRecordNumber, type RecordNumberPrefix } from '../../database/record-numbers.ts';

/** The record numbers with `prefix` in `text`: "see tsk 142" holds TSK-0142, and so does "142". */
export function findRecordNumbers(text: string, prefix: RecordNumberPrefix): string[] {
  const pattern = new RegExp(`\\b${prefix}[-# ]{0,3}(\\d{1,9})\\b|^#?(\\d{1,9})$`, 'gi');
  return [...text.matchAll(pattern)].map(([, prefixedDigits, bareDigits]) =>
    formatRecordNumber(prefix, Number(prefixedDigits ?? bareDigits)),
  );
}
