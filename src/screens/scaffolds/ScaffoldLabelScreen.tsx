import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useExport } from '../../features/export/use-export';
import { spacing } from '../../theme/theme';
import { useTheme } from '../../theme/theme-context';
import type { ScreenProps } from '../../types/routes';
import { buildScaffoldLink } from './scaffold-link';

const QR_CODE_SIZE = 240;

export function ScaffoldLabelScreen({ route }: ScreenProps<'ScaffoldLabel'>) {
  const { id, tag, location } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { exportPdf, isExporting } = useExport();
  const svgRef = useRef<Svg>(null);

  function printLabel() {
    svgRef.current?.toDataURL((base64) =>
      exportPdf({
        fileName: `${tag}-QR`,
        title: `${t('scaffolds.scaffold')} ${tag}`,
        subtitle: location,
        sections: [
          {
            text: t('scaffolds.labelInstruction'),
            imageDataUri: `data:image/png;base64,${base64}`,
          },
        ],
      }),
    );
  }

  return (
    <Screen
      footer={
        <Button
          icon="print-outline"
          label={t('scaffolds.printLabel')}
          isLoading={isExporting}
          onPress={printLabel}
        />
      }
    >
      <Card style={styles.label}>
        <Column gap="xs">
          <Text role="heading" variant="display" align="center">
            {tag}
          </Text>
          <Text color="secondary" align="center">
            {location}
          </Text>
        </Column>
        <View accessible role="img" aria-label={t('scaffolds.labelCode', { tag })}>
          <QRCode
            value={buildScaffoldLink(id)}
            size={QR_CODE_SIZE}
            quietZone={spacing.xl}
            ecl="Q"
            color={colors.media}
            backgroundColor={colors.onMedia}
            getRef={(svg: Svg | null) => {
              svgRef.current = svg;
            }}
          />
        </View>
        <Text variant="caption" color="secondary" align="center">
          {t('scaffolds.labelInstruction')}
        </Text>
      </Card>
      <Notice tone="info" message={t('scaffolds.labelHint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'center' } });
