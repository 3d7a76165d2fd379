import { StackActions } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ModuleId } from '../../api/generated/lanyard.schemas';
import { useHomeQuery } from '../../api/home';
import { RowGroup } from '../../components/Card';
import { FigureStrip, type Figure } from '../../components/FigureStrip';
import { IconTile } from '../../components/Icon';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../../components/SummaryCard';
import { hasAccess } from '../../features/access';
import { SetupCard } from '../../features/setup/SetupCard';
import { useFormatters } from '../../features/use-formatters';
import type { AccessRule } from '../../modules';
import { useUser } from '../../store/session-store';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';
import type { ScreenProps } from '../../types/routes';
import type { AdminRoutes } from '../../types/routes/admin';
import { formatTimezoneName } from './organization/timezones';

interface HubSection extends AccessRule {
  titleKey: ParseKeys;
  tone: Tone;
  links: { name: HubLinkName; route: keyof AdminRoutes; icon: IconName }[];
}

/** Each is a group of the admin catalogue that has a `title`. */
type HubLinkName =
  | 'users'
  | 'imports'
  | 'passwords'
  | 'roles'
  | 'sites'
  | 'modules'
  | 'shifts'
  | 'limits'
  | 'organization'
  | 'balances'
  | 'leaveTypes'
  | 'auditLog';

const HUB_SECTIONS: HubSection[] = [
  {
    titleKey: 'admin.hub.access',
    tone: 'info',
    links: [
      { name: 'users', route: 'UserList', icon: 'people' },
      { name: 'imports', route: 'UserImport', icon: 'download' },
      { name: 'passwords', route: 'OneTimePasswords', icon: 'key' },
      { name: 'roles', route: 'RoleList', icon: 'shield-checkmark' },
    ],
  },
  {
    titleKey: 'admin.recordTypes.organization',
    tone: 'accent',
    links: [
      { name: 'sites', route: 'SiteList', icon: 'location' },
      { name: 'modules', route: 'ModuleSettings', icon: 'grid' },
      { name: 'shifts', route: 'ShiftSettings', icon: 'time' },
      { name: 'limits', route: 'SafetyLimits', icon: 'speedometer' },
      { name: 'organization', route: 'OrganizationForm', icon: 'globe' },
    ],
  },
  {
    titleKey: 'modules.leave',
    tone: 'success',
    moduleId: 'leave',
    links: [
      { name: 'balances', route: 'LeaveBalanceList', icon: 'sunny' },
      { name: 'leaveTypes', route: 'LeaveTypeList', icon: 'pricetags' },
    ],
  },
  {
    titleKey: 'admin.history',
    tone: 'neutral',
    links: [{ name: 'auditLog', route: 'AuditLog', icon: 'reader' }],
  },
];

export function AdministrationScreen({ navigation }: ScreenProps<'Administration'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const user = useUser();
  const { organization, sites } = user;
  const { data: home, refetch } = useHomeQuery();
  const { disabledModules, shiftTimes } = organization;
  const withoutPasswordCount = home?.setup?.usersWithoutPasswordCount;

  const figures: Figure[] = [
    {
      label: t('admin.hub.siteCount', { count: sites.length }),
      value: sites.length,
      onPress: () => navigation.navigate('SiteList'),
    },
    {
      label: t('admin.hub.modulesOn'),
      value: Object.keys(ModuleId).length - disabledModules.length,
      onPress: () => navigation.navigate('ModuleSettings'),
    },
    {
      label: t('admin.hub.withoutPassword'),
      value: withoutPasswordCount === undefined ? '–' : formatNumber(withoutPasswordCount),
      color: withoutPasswordCount ? 'accent' : 'text',
      onPress: () => navigation.navigate('OneTimePasswords'),
    },
  ];
  const shiftStarts = Object.entries(shiftTimes).map(([shift, { start }]) => `${shift} ${start}`);

  return (
    <Screen onRefresh={refetch}>
      <SummaryCard
        leading={<IconTile name="business" tone="accent" size={SUMMARY_ICON_SIZE} />}
        title={organization.name}
        subtitle={`${t('admin.organization.timezone')}: ${formatTimezoneName(organization.timezone)}`}
      >
        <Divider />
        <FigureStrip figures={figures} />
      </SummaryCard>
      {home?.setup && <SetupCard setup={home.setup} />}
      {HUB_SECTIONS.filter((section) => hasAccess(user, section)).map(
        ({ titleKey, tone, links }) => (
          <Section key={titleKey} title={t(titleKey)}>
            <RowGroup>
              {links.map(({ name, route, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  title={t(`admin.${name}.title`)}
                  subtitle={name === 'shifts' ? shiftStarts.join(' · ') : t(`admin.hub.${name}`)}
                  onPress={() => navigation.dispatch(StackActions.push(route))}
                />
              ))}
            </RowGroup>
          </Section>
        ),
      )}
    </Screen>
  );
}
