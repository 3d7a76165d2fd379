import i18next from 'i18next';

/** What a red tag or dismantling does to permits. `activePermitCount` is undefined when unknown. */
export function getPermitWarning(activePermitCount: number | undefined): string {
  return activePermitCount
    ? i18next.t('scaffolds.suspendsPermits', { count: activePermitCount })
    : i18next.t('scaffolds.suspendsAnyPermits');
}
