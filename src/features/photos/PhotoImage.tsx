import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPhotoSource, type PhotoSize } from '../../api/photos';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';

/** Fills its parent with the photo: from the phone until it is sent, then from the server. */
export function PhotoImage({ photoId, size }: { photoId: string; size: PhotoSize }) {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const [failedPhotoId, setFailedPhotoId] = useState<string>();
  const localUri = photoFiles.getPhotoUri(photoId);
  const source = useMemo(
    () => (localUri ? { uri: localUri } : getPhotoSource(photoId, size)),
    [localUri, photoId, size],
  );
  const isFullSize = size === 'full';

  if (failedPhotoId === photoId) {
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
      onError={() => setFailedPhotoId(photoId)}
    />
  );
}
