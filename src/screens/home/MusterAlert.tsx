import { useTranslation } from 'react-i18next';
import type { RunningMuster } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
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
    <Card style={{ borderWidth: 2, borderColor: colors.danger }}>
      <Row gap="md" role="alert">
        <IconTile name="megaphone" tone="danger" size={48} />
        <Column gap="none" fill>
          <Text variant="cardTitle" color="danger">
            {t(`home.muster.${kind}`, { site: site.name })}
          </Text>
          <Text variant="caption">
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
