import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useHomeQuery } from '../../api/home';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { PageTitle, Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { hasAccess } from '../../features/access';
import { appModules, moduleGroups, type AppModuleName } from '../../modules';
import { useOutboxItems } from '../../outbox/use-outbox-items';
import { useUser } from '../../store/session-store';
import { radii, spacing, type Tone } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';

const MODULE_NAMES = Object.keys(appModules) as AppModuleName[];
/** Three tiles fit their longest label down to this width, at the default text size. */
const THREE_COLUMN_MIN_WIDTH = 360;

function ModuleTile({
  name,
  tone,
  count = 0,
}: {
  name: AppModuleName;
  tone: Tone;
  count?: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
  const tileWidth = Math.floor(
    (width - 2 * spacing.lg - (columnCount - 1) * spacing.sm) / columnCount,
  );
  const { icon, route } = appModules[name];
  const label = t(`modules.${name}`);

  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count}` : label}
      onPress={() => navigation.dispatch(StackActions.push(route))}
      style={[styles.tile, { width: tileWidth }]}
    >
      <IconTile name={icon} tone={tone} />
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Badge tone="danger" label={count > 99 ? '99+' : String(count)} />
        </View>
      )}
    </Touchable>
  );
}

export function ModuleCenterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { data: home, refetch } = useHomeQuery();
  const counts: Partial<Record<AppModuleName, number>> = {
    approvals: home?.approvals?.teamCount,
    actionTracker: home?.tasks?.overdueActionCount,
    unsentItems: useOutboxItems().length,
  };

  return (
    <>
      <PageTitle title={t('tabs.Modules')}>
        <IconButton
          icon="search"
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      </PageTitle>
      <Screen onRefresh={refetch}>
        {moduleGroups.map(({ group, tone }) => {
          const names = MODULE_NAMES.filter(
            (name) => appModules[name].group === group && hasAccess(user, appModules[name]),
          );
          if (names.length === 0) return null;
          return (
            <Section key={group} title={t(`moduleGroups.${group}`)}>
              <Row align="stretch" wrap>
                {names.map((name) => (
                  <ModuleTile key={name} name={name} tone={tone} count={counts[name]} />
                ))}
              </Row>
            </Section>
          );
        })}
      </Screen>
    </>
  );
}

const useStyles = createStyleHook(({ colors, cardShadow }) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  count: { position: 'absolute', top: 6, right: 6 },
}));
