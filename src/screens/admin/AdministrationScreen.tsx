import { StackActions } from '@react-navigation/native';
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
import { SetupCard } from '../../features/setup/SetupCard';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';
import type { ScreenProps } from '../../types/routes';
import type { AdminRoutes } from '../../types/routes/admin';
import { formatTimezoneName } from './organization/timezones';
import { SUMMARY_ICON_SIZE, SummaryCard } from './SummaryCard';

export function AdministrationScreen({ navigation }: ScreenProps<'Administration'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { organization, sites } = useUser();
  const { data: home, refetch } = useHomeQuery();
  const { disabledModules, shiftTimes } = organization;
  const withoutPasswordCount = home?.setup?.usersWithoutPasswordCount;

  function renderLink(
    route: keyof AdminRoutes,
    icon: IconName,
    tone: Tone,
    title: string,
    subtitle: string,
  ) {
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.dispatch(StackActions.push(route))}
      />
    );
  }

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
      <Section title={t('admin.hub.access')}>
        <RowGroup>
          {renderLink('UserList', 'people', 'info', t('admin.users.title'), t('admin.hub.users'))}
          {renderLink(
            'UserImport',
            'document-attach',
            'info',
            t('admin.imports.title'),
            t('admin.hub.imports'),
          )}
          {renderLink(
            'OneTimePasswords',
            'key',
            'info',
            t('admin.passwords.title'),
            t('admin.hub.passwords'),
          )}
          {renderLink(
            'RoleList',
            'shield-checkmark',
            'info',
            t('admin.roles.title'),
            t('admin.hub.roles'),
          )}
        </RowGroup>
      </Section>
      <Section title={t('admin.recordTypes.organization')}>
        <RowGroup>
          {renderLink(
            'SiteList',
            'location',
            'accent',
            t('admin.sites.title'),
            t('admin.hub.sites'),
          )}
          {renderLink(
            'ModuleSettings',
            'grid',
            'accent',
            t('admin.modules.title'),
            t('admin.hub.modules'),
          )}
          {renderLink(
            'ShiftSettings',
            'time',
            'accent',
            t('admin.shifts.title'),
            shiftStarts.join(' · '),
          )}
          {renderLink(
            'SafetyLimits',
            'speedometer',
            'accent',
            t('admin.limits.title'),
            t('admin.hub.limits'),
          )}
          {renderLink(
            'OrganizationForm',
            'globe',
            'accent',
            t('admin.organization.title'),
            t('admin.hub.organization'),
          )}
        </RowGroup>
      </Section>
      {!disabledModules.includes('leave') && (
        <Section title={t('modules.leave')}>
          <RowGroup>
            {renderLink(
              'LeaveBalanceList',
              'sunny',
              'success',
              t('admin.balances.title'),
              t('admin.hub.balances'),
            )}
            {renderLink(
              'LeaveTypeList',
              'pricetags',
              'success',
              t('admin.leaveTypes.title'),
              t('admin.hub.leaveTypes'),
            )}
          </RowGroup>
        </Section>
      )}
      <Section title={t('admin.history')}>
        <RowGroup>
          {renderLink(
            'AuditLog',
            'reader',
            'neutral',
            t('admin.auditLog.title'),
            t('admin.hub.auditLog'),
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
