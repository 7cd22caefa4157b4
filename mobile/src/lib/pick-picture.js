import { requireOptionalNativeModule } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

// On Android expo-image-picker stops working once the activity that it first met is gone, and the
// document picker shows the gallery anyway. An iOS default browser is built without it.
const hasPhotoPicker = () =>
  Platform.OS === 'ios' && requireOptionalNativeModule('ExponentImagePicker') !== null;

/** The address of the picture that the person chose, or null. Rejects if no picker opens. */
export async function pickPicture() {
  const { assets } = hasPhotoPicker()
    ? await require('expo-image-picker').launchImageLibraryAsync({ mediaTypes: ['images'] })
    : await getDocumentAsync({ type: 'image/*', base64: false });
  return assets?.[0].uri ?? null;
}
