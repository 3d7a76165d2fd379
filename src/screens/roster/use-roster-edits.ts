import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetRosterCellsMutation } from '../../api/roster';
import { useShowError } from '../../features/error-messages';
import { useServices } from '../../services/services';
import { listEditedCells, toggleCell, type CellValue, type RosterEdits } from './roster-edits';
import { showRosterUpdate } from './show-roster-update';

/** Collects taps until they are saved together, so that each user is notified once. */
export function useRosterEdits(siteId: string) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const showError = useShowError();
  const { mutate, isPending: isSaving } = useSetRosterCellsMutation();
  const [selectedValue, setSelectedValue] = useState<CellValue>('A');
  const [edits, setEdits] = useState<RosterEdits>({});
  const cells = listEditedCells(edits);

  const editCell = useCallback(
    (userId: string, date: string, savedValue: CellValue) => {
      // A successful save clears every edit, including one that it did not send.
      if (isSaving) return;
      setEdits((current) =>
        toggleCell(current, { userId, date, shift: selectedValue }, savedValue),
      );
    },
    [selectedValue, isSaving],
  );

  /** Resolves false when the user keeps the edits. */
  async function discardEdits(): Promise<boolean> {
    const isConfirmed =
      cells.length === 0 ||
      (await dialogs.confirm({
        title: t('forms.discardChangesTitle'),
        message: t('roster.discardMessage'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (isConfirmed) setEdits({});
    return isConfirmed;
  }

  function saveEdits() {
    mutate(
      { siteId, cells },
      {
        onSuccess(update) {
          setEdits({});
          showRosterUpdate(update);
        },
        onError: showError,
      },
    );
  }

  usePreventRemove(cells.length > 0, async ({ data }) => {
    if (await discardEdits()) navigation.dispatch(data.action);
  });

  return {
    edits,
    editCount: cells.length,
    selectedValue,
    setSelectedValue,
    editCell,
    discardEdits,
    saveEdits,
    isSaving,
  };
}
