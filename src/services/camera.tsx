import { Camera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export interface CameraHandle {
  /** Returns the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady?: () => void;
  onQrCodeScan?: (text: string) => void;
}

export interface CameraService {
  requestPermission(): Promise<boolean>;
  /** Returns the URIs of the chosen images; none when the user cancels. */
  pickFromGallery(maxCount: number): Promise<string[]>;
  Preview: ComponentType<CameraPreviewProps>;
}

function CameraPreview({ ref, isTorchOn, onReady, onQrCodeScan }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted camera');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQrCodeScan && (({ data }) => onQrCodeScan(data))}
    />
  );
}

export const cameraService: CameraService = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  async pickFromGallery(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },
  Preview: CameraPreview,
};
