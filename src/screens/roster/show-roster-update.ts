import i18next from 'i18next';
import type { RosterUpdate } from '../../api/generated/lanyard.schemas';
import { showToast } from '../../components/Toast';

export function showRosterUpdate({ changedUserCount, skippedCellCount }: RosterUpdate): void {
  const sentences = [
    changedUserCount > 0
      ? i18next.t('roster.changed', { count: changedUserCount })
      : i18next.t('roster.unchanged'),
    skippedCellCount > 0 && i18next.t('roster.skipped', { count: skippedCellCount }),
  ];
  showToast(sentences.filter(Boolean).join(' '));
}
