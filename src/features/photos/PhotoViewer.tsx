import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useMediaStyles } from './CameraOverlay';
import { PhotoImage } from './PhotoImage';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

function ZoomablePhoto({ photoId, onSwipe }: { photoId: string; onSwipe: (step: number) => void }) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM)),
  );
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) =>
      offset.set(({ x, y }) => ({ x: x + changeX, y: y + changeY })),
    )
    .onEnd(({ translationX }) => {
      if (scale.get() > 1) return;
      offset.set({ x: 0, y: 0 });
      if (Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      offset.set({ x: 0, y: 0 });
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = scale.get() > 1 ? offset.get() : { x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <PhotoImage photoId={photoId} size="full" />
      </Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
  onRemove?: (photoId: string) => void;
}

export function PhotoViewer({ photoIds, initialIndex, onClose, onRemove }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useMediaStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photoId = photoIds[index];
  if (!photoId) return null;

  const controlProps = { color: 'onMedia', style: styles.control } as const;
  return (
    // On Android, a modal screen is outside the app's own gesture root.
    <GestureHandlerRootView style={styles.overlay}>
      <StatusBar style="light" />
      <ZoomablePhoto
        key={photoId}
        photoId={photoId}
        onSwipe={(step) => photoIds[index + step] && setIndex(index + step)}
      />
      <Row justify="space-between" style={[styles.bar, { top: insets.top }]}>
        <IconButton {...controlProps} icon="close" label={t('common.close')} onPress={onClose} />
        {onRemove && (
          <IconButton
            {...controlProps}
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={() => onRemove(photoId)}
          />
        )}
      </Row>
      <Row justify="space-between" style={[styles.bar, { bottom: insets.bottom }]}>
        <IconButton
          {...controlProps}
          icon="chevron-back"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Text variant="bodyStrong" color="onMedia" style={[styles.control, styles.message]}>
          {t('photos.position', { number: index + 1, total: photoIds.length })}
        </Text>
        <IconButton
          {...controlProps}
          icon="chevron-forward"
          label={t('photos.next')}
          disabled={index === photoIds.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </GestureHandlerRootView>
  );
}
