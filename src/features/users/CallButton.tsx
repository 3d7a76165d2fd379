import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../../components/Button';
import { useShowError } from '../error-messages';

interface CallButtonProps {
  name: string;
  phone: string;
  style?: StyleProp<ViewStyle>;
}

export function CallButton({ name, phone, style }: CallButtonProps) {
  const { t } = useTranslation();
  const showError = useShowError();
  const dialNumber = () => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(showError);
  return (
    <IconButton
      icon="call"
      color="accent"
      label={t('common.call', { name })}
      onPress={dialNumber}
      style={style}
    />
  );
}
