import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useTranslate } from '@/i18n';
import { whenBackInTouch } from '@/lib/connection';
import { resultRoute } from '@/lib/navigation';
import { pickPicture } from '@/lib/pick-picture';
import { scanFromURLAsync, useCameraPermissions } from '@/lib/qr-camera';
import { showErrorToast } from '@/lib/toast';

import { startCheck } from '../checks.service';
import { examineCodes } from '../on-phone';

// On Android `data` is a display string, and `raw` is what the code really holds.
const textOf = (barcode) => barcode.raw ?? barcode.data;

// Android's reader of pictures needs Google Play. This is how Expo spells MLKitUnavailable.
const NO_READER = 'ERR_M_LKIT_UNAVAILABLE';

/** `{ barcodes }`, or `{ problem }` with a text's key, or neither if no picture was chosen. */
async function readPicture() {
  let picture;
  try {
    picture = await pickPicture();
    if (!picture) return {};
    const barcodes = await scanFromURLAsync(picture, ['qr']);
    return barcodes.length > 0 ? { barcodes } : { problem: 'noCodeInPicture' };
  } catch (error) {
    const isPhonesFault = !picture || error.code === NO_READER;
    return { problem: isPhonesFault ? 'cannotReadPictures' : 'unreadablePicture' };
  }
}

/** Asks once, and gives 'asking', 'granted' or 'denied'. */
export function useCameraAccess() {
  const [permission, , refresh] = useCameraPermissions({ request: true, get: false });

  // Someone sent to Settings comes back with the answer changed.
  useEffect(() => whenBackInTouch(refresh), [refresh]);

  if (!permission) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}

/** `found` is null while looking, then the code's `text` with what the engine made of it. */
export function useScanner() {
  const t = useTranslate();
  const [found, setFound] = useState(null);
  // The camera reports one code many times, faster than state changes.
  const isLooking = useRef(true);

  function lookAgain() {
    isLooking.current = true;
    setFound(null);
  }

  async function examine(barcodes) {
    try {
      const input = await examineCodes(barcodes.map(textOf));
      setFound(input);
      if (!input.error) router.replace(resultRoute(await startCheck(input, 'qr')));
    } catch {
      showErrorToast(t('common.saveFailed'));
      lookAgain();
    }
  }

  function onBarcodeScanned(barcode) {
    if (!isLooking.current) return;
    isLooking.current = false;
    examine([barcode]);
  }

  async function scanPicture() {
    isLooking.current = false;
    const { barcodes, problem } = await readPicture();
    if (barcodes) return examine(barcodes);
    if (problem) showErrorToast(t(`scanner.${problem}`));
    return lookAgain();
  }

  return { found, onBarcodeScanned, scanPicture, lookAgain };
}
