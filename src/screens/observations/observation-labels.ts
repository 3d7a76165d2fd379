import i18next from 'i18next';
import {
  ObservationCategory,
  ObservationKind,
  type AuditEvent,
  type Observation,
} from '../../api/generated/lanyard.schemas';
import type { Option } from '../../components/OptionPicker';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';

export const KIND_STYLES: Record<ObservationKind, { icon: IconName; tone: Tone }> = {
  safe: { icon: 'thumbs-up', tone: 'success' },
  unsafe: { icon: 'warning', tone: 'danger' },
};

const CATEGORY_ICONS: Record<ObservationCategory, IconName> = {
  ppe: 'glasses',
  housekeeping: 'trash',
  work_at_height: 'arrow-up-circle',
  tools_equipment: 'hammer',
  lifting: 'barbell',
  electrical: 'flash',
  fire: 'flame',
  leaks_chemicals: 'flask',
  vehicles: 'car',
  procedures: 'document-text',
  other: 'ellipsis-horizontal-circle',
};

export function listKindOptions(): Option<ObservationKind>[] {
  return Object.values(ObservationKind).map((kind) => ({
    value: kind,
    label: i18next.t(`observations.kinds.${kind}`),
    ...KIND_STYLES[kind],
  }));
}

export function listCategoryOptions(): Option<ObservationCategory>[] {
  return Object.values(ObservationCategory).map((category) => ({
    value: category,
    label: i18next.t(`observations.categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
}

/** "Unsafe · Housekeeping". An observation has no number, so this is its name. */
export function getObservationName({
  kind,
  category,
}: Pick<Observation, 'kind' | 'category'>): string {
  return `${i18next.t(`observations.kinds.${kind}`)} · ${i18next.t(`observations.categories.${category}`)}`;
}

/** Leaves out an anonymous report, whose event is stamped at midnight in place of its real time. */
export function listTimedEvents({ auditEvents }: Observation): AuditEvent[] {
  return auditEvents.filter(({ action }) => action !== 'reportedAnonymously');
}
