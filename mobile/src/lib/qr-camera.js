import * as Linking from 'expo-linking';

export { CameraView, scanFromURLAsync, useCameraPermissions } from 'expo-camera';

export const openCameraSettings = () => Linking.openSettings();
