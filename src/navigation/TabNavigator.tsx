import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActionMenu, type MenuAction } from '../components/HeaderActions';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { hasAccess } from '../features/access';
import { appModules, assistantAccess, reportForms } from '../modules';
import { AssistantTab } from '../screens/assistant/AssistantTab';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ModuleCenterScreen } from '../screens/modules/ModuleCenterScreen';
import { TasksTab } from '../screens/tasks/TasksTab';
import { useUser } from '../store/session-store';
import { radii, sizes, spacing } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import type { TabRoutes } from '../types/routes';
import { BackgroundWork } from './BackgroundWork';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Home: 'home',
  Tasks: 'checkbox',
  Modules: 'grid',
  Assistant: 'sparkles',
} as const;

function useReportActions(): MenuAction[] {
  const { t } = useTranslation();
  const user = useUser();
  const navigation = useNavigation();
  return (['incident', 'observation', 'task', 'permit'] as const).flatMap((name) => {
    const { module, route, permission } = reportForms[name];
    const { icon, moduleId } = appModules[module];
    if (!hasAccess(user, { moduleId, permissions: [permission] })) return [];
    return {
      icon,
      label: t(`report.${name}.label`),
      description: t(`report.${name}.description`),
      onPress: () => navigation.navigate(route),
    };
  });
}

function ReportButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openActionMenu = useActionMenu();
  const actions = useReportActions();
  if (actions.length === 0) return null;
  return (
    <Touchable
      aria-label={t('tabs.Report')}
      onPress={() => openActionMenu(t('report.title'), actions)}
      style={styles.tab}
    >
      <View style={styles.reportIcon}>
        <Icon name="add" size={28} color="onPrimary" />
      </View>
      <Text variant="badge" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t('tabs.Report')}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'secondary';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.slice(0, middleIndex)}
      <ReportButton />
      {tabs.slice(middleIndex)}
    </View>
  );
}

export function TabNavigator() {
  const user = useUser();
  return (
    <>
      <BackgroundWork />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        {hasAccess(user, appModules.tasks) && <Tab.Screen name="Tasks" component={TasksTab} />}
        <Tab.Screen name="Modules" component={ModuleCenterScreen} />
        {hasAccess(user, assistantAccess) && (
          <Tab.Screen name="Assistant" component={AssistantTab} />
        )}
      </Tab.Navigator>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: sizes.touchTarget + spacing.xs,
  },
  reportIcon: {
    width: sizes.touchTarget + spacing.xs,
    height: sizes.touchTarget + spacing.xs,
    marginTop: -20,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
