import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPhotoSource, type PhotoSize } from '../../api/photos';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../store/connection-store';

/** Fills its parent with the photo: from the phone until it is sent, then from the server. */
export function PhotoImage({ photoId, size }: { photoId: string; size: PhotoSize }) {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const localUri = photoFiles.getPhotoUri(photoId);
  const source = useMemo(
    () => (localUri ? { uri: localUri } : getPhotoSource(photoId, size)),
    [localUri, photoId, size],
  );
  // A photo that failed to load gets another attempt when the connection returns.
  const attemptKey = `${source.uri} ${useIsOnline()}`;
  const isFullSize = size === 'full';

  if (failedAttemptKey === attemptKey) {
    return (
      <Column fill align="center" justify="center">
        <Icon name="cloud-offline-outline" size={24} color={isFullSize ? 'onMedia' : 'secondary'} />
        {isFullSize && <Text color="onMedia">{t('photos.loadFailed')}</Text>}
      </Column>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={photoId}
      contentFit={isFullSize ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}
