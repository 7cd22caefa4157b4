import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useTranslate } from '@/i18n';
import { resultRoute } from '@/lib/navigation';
import { scanFromURLAsync } from '@/lib/qr-camera';
import { showErrorToast } from '@/lib/toast';

import { startCheck } from '../checks.service';
import { examineCodes } from '../on-phone';

// On Android `data` is a display string, and `raw` is what the code really holds.
const textOf = (barcode) => barcode.raw ?? barcode.data;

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
    try {
      const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      const barcodes = canceled ? [] : await scanFromURLAsync(assets[0].uri, ['qr']);
      if (barcodes.length > 0) return await examine(barcodes);
      if (!canceled) showErrorToast(t('scanner.noCodeInPicture'));
    } catch {
      showErrorToast(t('scanner.unreadablePicture'));
    }
    return lookAgain();
  }

  return { found, onBarcodeScanned, scanPicture, lookAgain };
}
