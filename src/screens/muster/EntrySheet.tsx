import { useTranslation } from 'react-i18next';
import type { MusterCheckInStatus } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { LocationCard } from '../../features/location/SiteMap';
import { useFormatters } from '../../features/use-formatters';
import { CallButton } from '../../features/users/CallButton';
import { describeEntry, formatAffiliation } from './muster-wording';
import type { RollCallEntry } from './roll-call';
import { STATUS_TONES } from './RollCallRow';

const CHECK_IN_CHOICES = [
  { checkIn: 'safe', status: 'confirmed', icon: 'checkmark' },
  { checkIn: 'off_site', status: 'off_site', icon: 'exit-outline' },
  { checkIn: 'missing', status: 'missing', icon: 'alert' },
] as const;

interface EntrySheetProps {
  entry: RollCallEntry;
  siteId: string;
  /** Absent for a user who only reads the roll call. */
  onCheckIn?: (status: MusterCheckInStatus) => void;
}

export function EntrySheet({ entry, siteId, onCheckIn }: EntrySheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { status, phone, displayName } = entry;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="person"
          tone={STATUS_TONES[status]}
          title={t(`muster.statuses.${status}`)}
          subtitle={[describeEntry(entry, formatters), formatAffiliation(entry)]
            .filter(Boolean)
            .join('\n')}
        />
        <ListRow
          icon="call-outline"
          tone="neutral"
          title={phone || t('muster.entry.noPhone')}
          trailing={phone ? <CallButton name={displayName} phone={phone} /> : undefined}
        />
      </RowGroup>
      {onCheckIn && (
        <RowGroup>
          {CHECK_IN_CHOICES.filter((choice) => choice.status !== status).map((choice) => (
            <ListRow
              key={choice.checkIn}
              icon={choice.icon}
              tone={STATUS_TONES[choice.status]}
              title={t(`muster.checkIn.${choice.checkIn}.label`)}
              subtitle={t(`muster.checkIn.${choice.checkIn}.hint`)}
              onPress={() => onCheckIn(choice.checkIn)}
            />
          ))}
        </RowGroup>
      )}
      {entry.permits.map(({ id, number, title, location, lat, lng }) => (
        <Section key={id} title={t('muster.entry.permit', { number })}>
          <RowGroup>
            <ListRow icon="location" title={location} subtitle={title} />
          </RowGroup>
          <LocationCard siteId={siteId} lat={lat} lng={lng} />
        </Section>
      ))}
    </>
  );
}
