import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PermitType } from '../../../api/generated/lanyard.schemas';
import { Button } from '../../../components/Button';

export function RequestPermitButton({ type }: { type?: PermitType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="add"
      label={t('permits.request.title')}
      onPress={() => navigation.navigate('PermitForm', { type })}
    />
  );
}
