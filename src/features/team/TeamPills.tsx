import { useTranslation } from 'react-i18next';
import { Shift, TeamScope, type Site } from '../../api/generated/lanyard.schemas';
import { FilterPill } from '../../components/FilterPill';
import { useOptionPicker } from '../../components/OptionPicker';
import { Pill } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUser } from '../../store/session-store';
import { createEnumOptions, createRecordOptions } from '../options';

interface ScopeControlProps {
  /** Undefined until the server has chosen the default. */
  scope: TeamScope | undefined;
  onChange: (scope: TeamScope) => void;
}

export function ScopeControl({ scope = 'team', onChange }: ScopeControlProps) {
  const { t } = useTranslation();
  const options = createEnumOptions(TeamScope, (value) => t(`attendance.scopes.${value}`));
  return <SegmentedControl options={options} value={scope} onChange={onChange} />;
}

/** The same choice as `ScopeControl`, for a screen with room for only one row of filters. */
export function ScopePills({ scope = 'team', onChange }: ScopeControlProps) {
  const { t } = useTranslation();
  return Object.values(TeamScope).map((value) => (
    <Pill
      key={value}
      label={t(`attendance.scopes.${value}`)}
      isSelected={value === scope}
      onPress={() => onChange(value)}
    />
  ));
}

/** Chooses exactly one site. It renders nothing for a user who has only one. */
export function SitePill({ site, onChange }: { site: Site; onChange: (site: Site) => void }) {
  const { t } = useTranslation();
  const { sites } = useUser();
  const { pickOption } = useOptionPicker();
  if (sites.length < 2) return null;

  async function pickSite() {
    const options = createRecordOptions(sites);
    const siteId = await pickOption(t('common.site'), options, site.id);
    const pickedSite = sites.find(({ id }) => id === siteId);
    if (pickedSite && pickedSite.id !== site.id) onChange(pickedSite);
  }

  return (
    <Pill
      role="button"
      icon="business-outline"
      label={site.name}
      isSelected={false}
      onPress={pickSite}
    />
  );
}

interface ShiftFilterPillProps {
  shift: Shift | undefined;
  onChange: (shift: Shift | undefined) => void;
}

export function ShiftFilterPill({ shift, onChange }: ShiftFilterPillProps) {
  const { t } = useTranslation();
  const options = createEnumOptions(Shift, (value) => t('common.shift', { shift: value }));
  return (
    <FilterPill label={t('roster.shift')} options={options} value={shift} onChange={onChange} />
  );
}
