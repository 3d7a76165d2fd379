import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useOptionPicker } from '../../components/OptionPicker';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useClockState } from '../../features/clock/use-clock-state';
import { useShowError } from '../../features/error-messages';
import { createRecordOptions } from '../../features/options';
import { getRoleName } from '../../features/roles';
import { useCurrentTime, useFormatters } from '../../features/use-formatters';
import { sessionStore, useActiveSite, useUser } from '../../store/session-store';
import { radii, sizes, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';

/** How far the first card below the hero reaches up into it. */
const CARD_OVERLAP = 36;

function getPartOfDay(time: string) {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** `children` are the buttons at the trailing edge. */
export function HomeHero({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showError = useShowError();
  const { pickOption } = useOptionPicker();
  const { formatLongDate, formatTime, getLocalDate } = useFormatters();
  const now = useCurrentTime();
  const user = useUser();
  const site = useActiveSite();
  const { shift } = useClockState();
  const canSwitchSite = user.sites.length > 1;

  async function switchSite() {
    const options = createRecordOptions(user.sites);
    const activeSiteId = await pickOption(t('home.chooseSite'), options, site?.id);
    if (activeSiteId) await sessionStore.update(() => ({ activeSiteId }));
  }

  const openProfile = () => navigation.navigate('Profile');
  const mainRoleId = user.roles.find((roleId) => roleId !== 'worker') ?? 'worker';
  const shiftText =
    shift &&
    `${t('common.shift', { shift: shift.shift })}, ${formatTime(shift.startsAt)}–${formatTime(shift.endsAt)}`;
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={styles.hero}>
      {isFocused && <StatusBar style="light" />}
      <Row>
        <Touchable aria-label={t('modules.profile')} onPress={openProfile}>
          <Avatar name={user.displayName} size={sizes.touchTarget} isPrimary />
        </Touchable>
        <Touchable
          accessibilityHint={canSwitchSite ? t('home.chooseSite') : undefined}
          onPress={canSwitchSite ? () => switchSite().catch(showError) : openProfile}
          style={styles.identity}
        >
          <Text variant="bodyStrong" color="onHero" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Row gap="xs">
            <Text variant="caption" color="onHeroSecondary" numberOfLines={2}>
              {[getRoleName(mainRoleId, user.customRoles), site?.name].filter(Boolean).join(' · ')}
            </Text>
            {canSwitchSite && <Icon name="chevron-down" size={14} color="onHeroSecondary" />}
          </Row>
        </Touchable>
        {children}
      </Row>
      <Column gap="none">
        <Text role="heading" variant="pageTitle" color="onHero">
          {t(`home.greeting.${getPartOfDay(formatTime(now))}`, {
            name: user.displayName.split(' ')[0],
          })}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {[formatLongDate(getLocalDate(now)), shiftText].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: CARD_OVERLAP + spacing.sm,
    marginBottom: -CARD_OVERLAP,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  identity: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
