import { useTranslation } from 'react-i18next';
import { UserType } from '../../api/generated/lanyard.schemas';
import { FilterPill } from '../../components/FilterPill';
import type { Option } from '../../components/OptionPicker';
import { createEnumOptions } from '../../features/options';

interface UserTypeFilterPillProps {
  value: UserType | undefined;
  onChange: (type: UserType | undefined) => void;
}

export function useUserTypeOptions(): Option<UserType>[] {
  const { t } = useTranslation();
  return createEnumOptions(UserType, (type) => t(`common.${type}`));
}

export function UserTypeFilterPill(props: UserTypeFilterPillProps) {
  const { t } = useTranslation();
  const options = useUserTypeOptions();
  return <FilterPill label={t('admin.users.employment')} options={options} {...props} />;
}
