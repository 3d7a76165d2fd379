import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';

export function BellButton({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="onHero"
        label={t('notifications.bell', { count: unreadCount })}
        onPress={() => navigation.navigate('Notifications')}
        style={styles.button}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="badge" color="onCounter" align="center" allowFontScaling={false}>
            {unreadCount > 99 ? '99+' : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { backgroundColor: colors.heroControl },
  counter: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.counter,
    pointerEvents: 'none',
  },
}));
