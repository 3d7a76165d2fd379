import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SetupHomeSummary, SetupStepId } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import type { IconName } from '../../types/icon-name';
import type { AdminRoutes } from '../../types/routes/admin';

const STEP_LINKS: Record<
  SetupStepId,
  { icon: IconName; route: keyof AdminRoutes; params?: object }
> = {
  addSite: { icon: 'business', route: 'SiteForm' },
  addUsers: { icon: 'people', route: 'UserImport' },
  assignApprover: { icon: 'checkmark-done', route: 'RoleDetail', params: { id: 'supervisor' } },
  setLeaveBalances: { icon: 'sunny', route: 'LeaveAdjustmentForm' },
  issuePasswords: { icon: 'key', route: 'OneTimePasswords' },
};

/** The set-up steps that remain, in order. It renders nothing once all of them are done. */
export function SetupCard({ setup }: { setup: SetupHomeSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingSteps = setup.steps.filter((step) => !step.isDone);
  if (remainingSteps.length === 0) return null;

  const total = setup.steps.length;
  const doneCount = total - remainingSteps.length;
  const progressLabel = t('admin.setup.progress', { doneCount, total });
  const getStepHint = (id: SetupStepId) =>
    id === 'issuePasswords' && setup.usersWithoutPasswordCount > 0
      ? t('admin.setup.withoutPassword', { count: setup.usersWithoutPasswordCount })
      : t(`admin.setup.hints.${id}`);

  return (
    <Section title={t('admin.setup.title')} note={progressLabel}>
      <ProgressBar
        label={progressLabel}
        segments={[{ value: doneCount, color: 'success' }]}
        total={total}
      />
      <RowGroup>
        {remainingSteps.map(({ id }, index) => (
          <ListRow
            key={id}
            icon={STEP_LINKS[id].icon}
            tone={index === 0 ? 'accent' : 'neutral'}
            title={t(`admin.setup.steps.${id}`)}
            subtitle={getStepHint(id)}
            onPress={() =>
              navigation.dispatch(StackActions.push(STEP_LINKS[id].route, STEP_LINKS[id].params))
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
