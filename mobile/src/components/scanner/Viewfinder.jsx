import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DetailHeader } from '@/components/shared/DetailHeader';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { CameraView } from '@/lib/qr-camera';
import { useTheme } from '@/theme/useTheme';
import { ScanFrame } from '../shared/ScanFrame';

const QR_ONLY = { barcodeTypes: ['qr'] };

export function Viewfinder({
  isCameraOn,
  decodedText,
  onBarcodeScanned,
  onCameraError,
  onPickPicture,
}) {
  const { tw } = useTheme();
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const shade = tw('grow bg-scrim');

  return (
    <View style={tw('flex-1 bg-black')}>
      <StatusBar style="light" />
      {isCameraOn && (
        <CameraView
          style={tw('absolute inset-0')}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={onBarcodeScanned}
          onMountError={onCameraError}
        />
      )}
      <ScrollView bounces={false} contentContainerStyle={tw('grow')}>
        <View style={[shade, { paddingTop: insets.top }]}>
          <DetailHeader title={t('scanner.title')} onBack={goBack} />
        </View>
        <View style={tw('flex-row')}>
          <View style={shade} />
          <View testID="framing-box" style={tw('h-60 w-60')}>
            <ScanFrame />
          </View>
          <View style={shade} />
        </View>
        <View
          style={[
            shade,
            tw('justify-between gap-4 px-4 pt-5'),
            { paddingBottom: insets.bottom + 20 },
          ]}
        >
          <AppText aria-live="polite" numberOfLines={4} style={tw('text-center')}>
            {decodedText ?? t('scanner.hint')}
          </AppText>
          <View style={tw('w-full max-w-140 flex-row flex-wrap gap-2 self-center')}>
            <Button
              kind={isTorchOn ? 'neutral' : 'outline'}
              icon={isTorchOn ? 'zap-off' : 'zap'}
              label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={tw('max-w-full grow')}
            />
            <Button
              kind="outline"
              icon="image"
              label={t('scanner.fromPicture')}
              onPress={onPickPicture}
              style={tw('max-w-full grow')}
            />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
