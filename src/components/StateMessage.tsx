import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, sizes, spacing, type Tone } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import type { IconName } from '../types/icon-name';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, failed or refused state, with what to do next. */
export function StateMessage({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
}: StateMessageProps) {
  const styles = useStyles();
  return (
    <Card style={styles.message}>
      <IconTile name={icon} tone={tone} size={56} isRound />
      <Column gap="xs">
        <Text role="heading" variant="cardTitle" align="center">
          {title}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="secondary" isCompact {...action} />}
    </Card>
  );
}

export function NotPermittedMessage() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="lock-closed"
      title={t('errors.NOT_PERMITTED')}
      message={t('common.askAdministrator')}
    />
  );
}

export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" fill>
              <View style={[styles.line, { width: '80%' }]} />
              <View style={[styles.line, { width: '50%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  message: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.xl },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
  line: { height: 14, borderRadius: radii.pill, backgroundColor: colors.input },
}));
