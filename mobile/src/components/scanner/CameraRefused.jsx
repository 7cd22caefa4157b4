import { Button } from '@/components/shared/Button';
import { DetailHeader } from '@/components/shared/DetailHeader';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { openCameraSettings } from '@/lib/qr-camera';

/** The camera is either denied or would not start. A saved picture needs neither. */
export function CameraRefused({ isDenied, onPickPicture }) {
  const t = useTranslate();
  const cause = isDenied ? 'denied' : 'broken';
  return (
    <Screen header={<DetailHeader title={t('scanner.title')} onBack={goBack} />}>
      <EmptyState
        icon="camera-off"
        title={t(`scanner.${cause}Title`)}
        message={t(`scanner.${cause}Body`)}
      >
        {isDenied && (
          <Button icon="settings" label={t('scanner.openSettings')} onPress={openCameraSettings} />
        )}
        <Button
          kind="outline"
          icon="image"
          label={t('scanner.fromPicture')}
          onPress={onPickPicture}
        />
      </EmptyState>
    </Screen>
  );
}
