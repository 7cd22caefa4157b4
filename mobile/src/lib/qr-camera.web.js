import { prepareZXingModule } from 'barcode-detector/ponyfill';

import { translate } from '@/i18n';

import { showToast } from './toast';

export { CameraView, scanFromURLAsync, useCameraPermissions } from 'expo-camera';

// Left alone, the decoder would fetch itself from a CDN.
prepareZXingModule({
  overrides: { locateFile: () => require('zxing-wasm/reader/zxing_reader.wasm') },
});

/** A page cannot open the browser's settings, so it says where they are. */
export const openCameraSettings = () => showToast(translate('scanner.browserSettings'));
