import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/services';
import { radii, sizes } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import type { IconName } from '../../types/icon-name';
import { MAX_PHOTO_COUNT } from '../../utils/limits';
import { useShowError } from '../error-messages';
import { useFormField, type FormFieldProps } from '../forms/use-form-field';
import { CameraOverlay } from './CameraOverlay';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

export function CameraDeniedNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const showError = useShowError();
  return (
    <Notice tone="warning" icon="videocam-off" message={message}>
      <Row>
        <Button
          variant="link"
          label={t('common.openSettings')}
          onPress={() => Linking.openSettings().catch(showError)}
        />
      </Row>
    </Notice>
  );
}

function AddPhotoTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, styles.addTile]}>
      <Icon name={icon} size={24} color="accent" />
      <Text variant="badge" color="accent" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PhotoGridProps {
  photoIds: string[];
  /** Shows the camera and gallery tiles. The new photos are stored on the phone, not yet sent. */
  onAdd?: (newPhotoIds: string[]) => void;
  onRemove?: (photoId: string) => void;
  maxCount?: number;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({
  photoIds,
  onAdd,
  onRemove,
  maxCount = MAX_PHOTO_COUNT,
}: PhotoGridProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const openSheet = useSheet();
  const showError = useShowError();
  const { camera, photoFiles, crashReporter } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isStoring, setIsStoring] = useState(false);

  async function storePhotos(sourceUris: string[]) {
    const newPhotoIds: string[] = [];
    setIsStoring(true);
    for (const sourceUri of sourceUris) {
      const photoId = randomUUID();
      try {
        await photoFiles.storePhoto(photoId, sourceUri);
        newPhotoIds.push(photoId);
      } catch (error) {
        crashReporter.captureError(error);
        showToast(t('photos.storeFailed'), 'error');
      }
    }
    setIsStoring(false);
    if (newPhotoIds.length > 0) onAdd?.(newPhotoIds);
  }

  async function takePhoto() {
    const isGranted = await camera.requestPermission();
    setIsCameraDenied(!isGranted);
    if (!isGranted) return;
    const uri = await openSheet<string>(
      { title: t('photos.camera'), size: 'fullScreen' },
      (close) => <CameraOverlay mode="photo" onClose={close} />,
    );
    if (uri) await storePhotos([uri]);
  }

  async function viewPhoto(index: number) {
    const removedPhotoId = await openSheet<string>(
      { title: t('photos.title'), size: 'fullScreen' },
      (close) => (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={index}
          onClose={() => close()}
          onRemove={onRemove && close}
        />
      ),
    );
    if (removedPhotoId) onRemove?.(removedPhotoId);
  }

  const remainingCount = maxCount - photoIds.length;
  return (
    <Column gap="sm">
      <Row wrap>
        {photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            aria-label={t('photos.position', { number: index + 1, total: photoIds.length })}
            onPress={() => viewPhoto(index)}
            style={[styles.tile, styles.photoTile]}
          >
            <PhotoImage photoId={photoId} size="thumbnail" />
          </Touchable>
        ))}
        {isStoring && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accent}
            style={[styles.tile, styles.photoTile]}
          />
        )}
        {onAdd && !isStoring && remainingCount > 0 && (
          <>
            <AddPhotoTile
              icon="camera-outline"
              label={t('photos.camera')}
              onPress={() => takePhoto().catch(showError)}
            />
            <AddPhotoTile
              icon="images-outline"
              label={t('photos.gallery')}
              onPress={() =>
                camera.pickFromGallery(remainingCount).then(storePhotos).catch(showError)
              }
            />
          </>
        )}
      </Row>
      {isCameraDenied && <CameraDeniedNotice message={t('photos.cameraDenied')} />}
    </Column>
  );
}

/** The value is a list of photo ids. Pass it as the request's `photoIds`, so that the outbox uploads them. */
export function FormPhotoField<Values extends FieldValues>({
  maxCount,
  ...props
}: FormFieldProps<Values, string[]> & { maxCount?: number }) {
  const { value, onChange, fieldProps } = useFormField<Values, string[]>(props);
  return (
    <Field {...fieldProps}>
      <PhotoGrid
        photoIds={value}
        maxCount={maxCount}
        onAdd={(newPhotoIds) => onChange([...value, ...newPhotoIds])}
        onRemove={(photoId) => onChange(value.filter((id) => id !== photoId))}
      />
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  photoTile: { backgroundColor: colors.input },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
