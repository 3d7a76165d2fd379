import { useTranslation } from 'react-i18next';
import { useChangeApproverMutation, useDeviationApproversQuery } from '../../api/deviations';
import type { DeviationDetail } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { useOptionPicker } from '../../components/OptionPicker';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { listApproverOptions } from './approver-options';

export function ChangeApproverButton({ deviation }: { deviation: DeviationDetail }) {
  const { t } = useTranslation();
  const { pickOption } = useOptionPicker();
  const showError = useShowError();
  const approversQuery = useDeviationApproversQuery();
  const changeMutation = useChangeApproverMutation(deviation.id);
  const { approver, hasApprover, site } = deviation;

  async function changeApprover() {
    const { data } = approversQuery.data
      ? approversQuery
      : await approversQuery.refetch({ throwOnError: true });
    const options = listApproverOptions(data?.items ?? [], site.id);
    const approverId = await pickOption(t('deviations.approver'), options, approver?.id);
    if (approverId === undefined || approverId === approver?.id) return;
    await changeMutation.mutateAsync(approverId);
    showToast(t('deviations.approverChanged'));
  }

  return (
    <Button
      variant={hasApprover ? 'secondary' : 'primary'}
      icon="person-outline"
      label={t(hasApprover ? 'deviations.changeApprover' : 'deviations.chooseApprover')}
      isLoading={changeMutation.isPending || approversQuery.isLoading}
      onPress={() => changeApprover().catch(showError)}
    />
  );
}
