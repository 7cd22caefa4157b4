import { useState } from 'react';

import { CameraRefused } from '@/components/scanner/CameraRefused';
import { CodeWithoutLink } from '@/components/scanner/CodeWithoutLink';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { useCameraAccess, useScanner } from '@/features/checks/hooks/useScanner';
import { FixedScheme } from '@/theme/useTheme';

export default function ScannerScreen() {
  const access = useCameraAccess();
  const [isCameraBroken, setIsCameraBroken] = useState(false);
  const { found, onBarcodeScanned, scanPicture, lookAgain } = useScanner();

  if (found?.error) return <CodeWithoutLink found={found} onScanAgain={lookAgain} />;
  if (access === 'denied' || isCameraBroken) {
    return <CameraRefused isDenied={access === 'denied'} onPickPicture={scanPicture} />;
  }
  return (
    <FixedScheme value="dark">
      <Viewfinder
        isCameraOn={access === 'granted'}
        decodedText={found?.text}
        onBarcodeScanned={onBarcodeScanned}
        onCameraError={() => setIsCameraBroken(true)}
        onPickPicture={scanPicture}
      />
    </FixedScheme>
  );
}
