import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/services';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';

interface CameraOverlayProps {
  /** Takes a photo and closes with its URI, or scans a QR code and closes with its text. */
  mode: 'photo' | 'qrCode';
  onClose: (result?: string) => void;
}

export function CameraOverlay({ mode, onClose }: CameraOverlayProps) {
  const { t } = useTranslation();
  const styles = useMediaStyles();
  const insets = useSafeAreaInsets();
  const { camera, crashReporter } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function takePhoto() {
    setIsReady(false);
    try {
      onClose(await cameraRef.current?.takePhoto());
    } catch (error) {
      crashReporter.captureError(error);
      setHasFailed(true);
      setIsReady(true);
    }
  }

  const message = mode === 'qrCode' ? t('photos.scanHint') : hasFailed && t('photos.captureFailed');
  return (
    <View style={styles.overlay}>
      <StatusBar style="light" />
      <camera.Preview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onQrCodeScan={mode === 'qrCode' ? onClose : undefined}
      />
      <Row justify="space-between" style={[styles.bar, { top: insets.top }]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onMedia"
          style={styles.control}
          onPress={() => onClose()}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t(isTorchOn ? 'photos.torchOff' : 'photos.torchOn')}
          color="onMedia"
          style={styles.control}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <Column align="center" style={[styles.bar, { bottom: insets.bottom }]}>
        {message && (
          <Text
            variant="bodyStrong"
            color="onMedia"
            align="center"
            style={[styles.control, styles.message]}
          >
            {message}
          </Text>
        )}
        {mode === 'photo' && (
          <Touchable
            aria-label={t('photos.shutter')}
            disabled={!isReady}
            onPress={takePhoto}
            style={styles.shutter}
          />
        )}
      </Column>
    </View>
  );
}

export const useMediaStyles = createStyleHook(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.media },
  bar: { position: 'absolute', left: 0, right: 0, padding: spacing.lg },
  control: { backgroundColor: colors.mediaControl, borderRadius: radii.button },
  message: { padding: spacing.md },
  shutter: {
    width: 84,
    height: 84,
    borderRadius: radii.pill,
    borderWidth: 6,
    borderColor: colors.primary,
    backgroundColor: colors.onMedia,
  },
}));
