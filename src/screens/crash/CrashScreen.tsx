import { reloadAppAsync } from 'expo';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { StateMessage } from '../../components/StateMessage';
import { spacing } from '../../theme/theme';

export function CrashScreen() {
  const { t } = useTranslation();
  return (
    <Column fill justify="center" style={{ padding: spacing.lg }}>
      <StateMessage
        icon="construct"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), variant: 'primary', onPress: () => reloadAppAsync() }}
      />
    </Column>
  );
}
