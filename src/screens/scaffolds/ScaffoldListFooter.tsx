import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useSheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../features/error-messages';
import { CameraOverlay } from '../../features/photos/CameraOverlay';
import { CameraDeniedNotice } from '../../features/photos/PhotoGrid';
import { useOpenRecord } from '../../features/record-links';
import { useServices } from '../../services/services';
import { parseScaffoldLink } from './scaffold-link';

export function ScaffoldListFooter({ onRegister }: { onRegister: (() => void) | false }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const openSheet = useSheet();
  const openRecord = useOpenRecord();
  const showError = useShowError();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function scanLabel() {
    const isGranted = await camera.requestPermission();
    setIsCameraDenied(!isGranted);
    if (!isGranted) return;
    const text = await openSheet<string>(
      { title: t('scaffolds.scan'), size: 'fullScreen' },
      (close) => <CameraOverlay mode="qrCode" onClose={close} />,
    );
    if (text === undefined) return;
    const id = parseScaffoldLink(text);
    if (id) openRecord('scaffold', id);
    else showToast(t('scaffolds.unknownCode'), 'error');
  }

  return (
    <>
      {isCameraDenied && <CameraDeniedNotice message={t('scaffolds.cameraDenied')} />}
      <Row>
        {onRegister && (
          <Button variant="secondary" label={t('scaffolds.register')} onPress={onRegister} />
        )}
        <Button
          flex={1}
          icon="qr-code-outline"
          label={t('scaffolds.scan')}
          onPress={() => scanLabel().catch(showError)}
        />
      </Row>
    </>
  );
}
