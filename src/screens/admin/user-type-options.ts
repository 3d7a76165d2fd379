import { useTranslation } from 'react-i18next';
import { UserType } from '../../api/generated/lanyard.schemas';
import type { Option } from '../../components/OptionPicker';
import { createEnumOptions } from '../../features/options';

export function useUserTypeOptions(): Option<UserType>[] {
  const { t } = useTranslation();
  return createEnumOptions(UserType, (type) => t(`common.${type}`));
}
