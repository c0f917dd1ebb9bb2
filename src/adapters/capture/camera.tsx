import { invariant } from "es-toolkit";
import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { DeviceCamera, ViewfinderProps } from "../../types/captureServices";

const SOURCE_JPEG_QUALITY = 0.92;

export const camera: DeviceCamera = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: SOURCE_JPEG_QUALITY,
        // Saves a full-size decode per picture on Android; ImageEditor applies the EXIF orientation.
        skipProcessing: true,
      });
      invariant(picture, "takePicture was called while CameraView is not mounted");
      return picture.uri;
    },
  }));

  // `autofocus` keeps its default, "off", which focuses continuously; "on" focuses only once.
  return (
    <CameraView
      ref={cameraRef}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
