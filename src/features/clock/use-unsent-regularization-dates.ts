import { useOperationItems } from '../../outbox/use-outbox-items';

/** The dates whose regularization request waits in the outbox. */
export function useUnsentRegularizationDates(): string[] {
  return useOperationItems(['createRegularization'])
    .filter((item) => item.status !== 'failed')
    .map((item) => item.args[0].date);
}
