import { useTranslation } from 'react-i18next';
import type { RunningMuster } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOpenRecord } from '../../features/record-links';
import { useTheme } from '../../theme/theme-context';

export function MusterAlert({ muster }: { muster: RunningMuster }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openRecord = useOpenRecord();
  const { id, kind, site, instructions, hasReported } = muster;
  return (
    <Card style={{ backgroundColor: colors.urgent }}>
      <Row gap="md" role="alert">
        <Icon name="megaphone" size={32} color="onUrgent" />
        <Column gap="none" fill>
          <Text variant="cardTitle" color="onUrgent">
            {t(`home.muster.${kind}`, { site: site.name })}
          </Text>
          <Text variant="caption" color="onUrgent">
            {hasReported ? t('home.muster.reported') : instructions || t('home.muster.goNow')}
          </Text>
        </Column>
      </Row>
      <Button
        variant={hasReported ? 'secondary' : 'primary'}
        label={t(hasReported ? 'home.muster.open' : 'home.muster.report')}
        onPress={() => openRecord('muster', id)}
      />
    </Card>
  );
}
