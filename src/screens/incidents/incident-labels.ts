import i18next from 'i18next';
import {
  IncidentType,
  type Incident,
  type IncidentStatus,
  type InjuredPerson,
} from '../../api/generated/lanyard.schemas';
import type { Option } from '../../components/OptionPicker';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';

export const TYPE_ICONS: Record<IncidentType, IconName> = {
  injury: 'medkit',
  near_miss: 'alert-circle',
  release: 'water',
  fire: 'flame',
  property_damage: 'construct',
  environmental: 'leaf',
  other: 'ellipsis-horizontal-circle',
};

export const STATUS_TONES: Record<IncidentStatus, Tone> = {
  submitted: 'warning',
  investigating: 'info',
  closed: 'success',
};

const PSM_TIERS = [1, 2, 3, 4] as const;

export function listTypeOptions(): Option<IncidentType>[] {
  return Object.values(IncidentType).map((type) => ({
    value: type,
    label: i18next.t(`incidents.types.${type}`),
    icon: TYPE_ICONS[type],
  }));
}

export function listTierOptions(): Option<number>[] {
  return PSM_TIERS.map((tier) => ({
    value: tier,
    label: i18next.t('incidents.tierLabel', { tier, name: i18next.t(`incidents.tiers.${tier}`) }),
    description: i18next.t(`incidents.tierDescriptions.${tier}`),
  }));
}

export function findTierOption(psmTier: number | null): Option<number> | undefined {
  return listTierOptions().find((option) => option.value === psmTier);
}

/** Its number, or "Incident · Fire" until the server has given it one. */
export function getIncidentName({ number, type }: Pick<Incident, 'number' | 'type'>): string {
  return number || `${i18next.t('incidents.title')} · ${i18next.t(`incidents.types.${type}`)}`;
}

export function getInjuredName({ user, visitorName }: InjuredPerson): string {
  return user?.displayName ?? `${visitorName} · ${i18next.t('incidents.injured.visitor')}`;
}

/** "Lost time · 4 days". */
export function describeOutcome({ outcome, dayCount }: InjuredPerson): string {
  if (!outcome) return i18next.t('incidents.injured.noOutcome');
  const name = i18next.t(`incidents.outcomes.${outcome}`);
  return dayCount === null ? name : `${name} · ${i18next.t('time.days', { count: dayCount })}`;
}
