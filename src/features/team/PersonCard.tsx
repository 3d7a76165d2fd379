import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeamMember } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/theme';
import { CallButton } from '../users/CallButton';

type Employment = Pick<TeamMember, 'trade' | 'contractorCompany'>;

export function describeEmployment({ trade, contractorCompany }: Employment): string {
  return [trade, contractorCompany].filter(Boolean).join(' · ');
}

interface PersonCardProps {
  user: Employment & Pick<TeamMember, 'displayName' | 'phone'>;
  showsPhone?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** A user in a list, with a call button when they have a phone number. */
export function PersonCard({ user, showsPhone, onPress, children }: PersonCardProps) {
  const { displayName, phone } = user;
  const Container = onPress ? Touchable : View;
  const employment = describeEmployment(user);
  return (
    <Card style={styles.card}>
      <Container onPress={onPress} style={styles.body}>
        <Avatar name={displayName} />
        <Column gap="sm" fill>
          <View style={phone !== null && styles.nameBesideButton}>
            <Text variant="bodyStrong">{displayName}</Text>
            {employment !== '' && (
              <Text variant="caption" color="secondary">
                {employment}
              </Text>
            )}
            {showsPhone && phone !== null && (
              <Text variant="caption" color="secondary" selectable>
                {phone}
              </Text>
            )}
          </View>
          {children}
        </Column>
      </Container>
      {phone !== null && <CallButton name={displayName} phone={phone} style={styles.callButton} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  nameBesideButton: { minHeight: sizes.iconTile, paddingRight: sizes.touchTarget },
  callButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
