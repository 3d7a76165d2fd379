import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MusterEntryStatus } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../features/use-formatters';
import { CallButton } from '../../features/users/CallButton';
import { radii, sizes, spacing, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import { describeEntry, formatAffiliation } from './muster-wording';
import { isAccountedFor, type RollCallEntry } from './roll-call';

export const STATUS_TONES: Record<MusterEntryStatus, Tone> = {
  missing: 'danger',
  unconfirmed: 'warning',
  self_reported: 'info',
  confirmed: 'success',
  off_site: 'neutral',
};

/** Above this text scale, the buttons go under the name. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface RollCallRowProps {
  entry: RollCallEntry;
  minHeight?: number;
  onOpen: () => void;
  /** Receives the row's height. Absent for a user who only reads the roll call. */
  onConfirm?: (height: number) => void;
}

export function RollCallRow({ entry, minHeight, onOpen, onConfirm }: RollCallRowProps) {
  const { displayName: name, status, phone } = entry;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const heightRef = useRef(0);
  const hasLargeText = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const tone = STATUS_TONES[status];
  const affiliation = formatAffiliation(entry);
  const needsCheckIn = !isAccountedFor(status);
  const accountedIcon = status === 'confirmed' ? 'checkmark-done' : 'exit-outline';

  return (
    <Card style={[styles.card, { borderLeftColor: colors[tone] }]}>
      <Row
        gap="xs"
        justify="flex-end"
        wrap={hasLargeText}
        style={{ minHeight }}
        onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
      >
        <Touchable onPress={onOpen} style={[styles.person, hasLargeText && styles.fullWidth]}>
          <Text variant="cardTitle">{name}</Text>
          {affiliation !== '' && (
            <Text variant="caption" color="secondary">
              {affiliation}
            </Text>
          )}
          <Text variant="captionStrong" color={entry.isUnsent ? 'warning' : tone}>
            {describeEntry(entry, formatters)}
          </Text>
          {needsCheckIn &&
            entry.permits.map(({ id, number, location }) => (
              <Row key={id} gap="xs" align="flex-start">
                <Icon name="location" size={16} color="text" />
                <Text variant="captionStrong">{`${location} · ${number}`}</Text>
              </Row>
            ))}
        </Touchable>
        {needsCheckIn && phone && <CallButton name={name} phone={phone} />}
        {needsCheckIn && onConfirm && (
          <Touchable
            aria-label={t('muster.entry.confirm', { name })}
            onPress={() => onConfirm(heightRef.current)}
            style={[styles.confirmButton, { backgroundColor: colors.primary }]}
          >
            <Icon name="checkmark" color="onPrimary" />
            <Text variant="badge" color="onPrimary">
              {t('muster.entry.confirmShort')}
            </Text>
          </Touchable>
        )}
        {!needsCheckIn && (
          <Column align="center" style={styles.mark}>
            <IconTile
              name={entry.isUnsent ? 'cloud-upload-outline' : accountedIcon}
              tone={entry.isUnsent ? 'warning' : tone}
              isRound
            />
          </Column>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderLeftWidth: spacing.xs },
  person: { flex: 1, justifyContent: 'center', minHeight: sizes.primaryButton },
  confirmButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.primaryButton,
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  fullWidth: { minWidth: '100%' },
  mark: { minWidth: sizes.primaryButton },
});
