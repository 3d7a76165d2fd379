import i18next from 'i18next';
import { Alert } from 'react-native';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export const dialogService: DialogService = {
  confirm: ({ title, message, confirmLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: i18next.t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
