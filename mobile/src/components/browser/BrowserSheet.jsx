import { View } from 'react-native';

import { RecoverySteps } from '@/components/recovery/RecoverySteps';
import { AppText } from '@/components/shared/AppText';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/shared/Button';
import { VerdictBadge } from '@/components/shared/VerdictBadge';
import { reasonOf } from '@/features/checks/scan-text';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

function Menu({ browser }) {
  const t = useTranslate();
  const { exit } = browser;
  return (
    <>
      <Button
        kind="outline"
        icon="copy"
        label={t('browser.menu.copy')}
        disabled={!exit}
        onPress={browser.copyAddress}
      />
      <Button
        kind="outline"
        icon="external-link"
        label={t('browser.menu.system')}
        disabled={!exit}
        onPress={() => browser.leaveBy(exit)}
      />
      <Button
        kind="outline"
        icon="life-buoy"
        label={t('recovery.open')}
        onPress={() => browser.openSheet('recovery')}
      />
    </>
  );
}

function Reason({ browser: { banner, realSite, goToRealSite, closeSheet } }) {
  const t = useTranslate();
  const language = useLanguage();
  return (
    <>
      {banner?.judgement && (
        <>
          <VerdictBadge state={banner.judgement.verdict} />
          <AppText>{reasonOf(banner.judgement, language)}</AppText>
        </>
      )}
      {realSite && (
        <Button
          kind="outline"
          icon="globe"
          label={t('browser.warning.real', { real: realSite })}
          onPress={() => {
            closeSheet();
            goToRealSite();
          }}
        />
      )}
      <Button kind="neutral" label={t('browser.done')} onPress={closeSheet} />
    </>
  );
}

/** Not a Modal: iOS shows one at a time, and a warning must be able to come up over a sheet. */
export function BrowserSheet({ browser }) {
  const { tw } = useTheme();
  const { sheet, closeSheet } = browser;
  return (
    <View aria-modal role="dialog" style={tw('absolute inset-0')}>
      <BottomSheet key={sheet} onClose={closeSheet}>
        {sheet === 'menu' && <Menu browser={browser} />}
        {sheet === 'reason' && <Reason browser={browser} />}
        {sheet === 'recovery' && <RecoverySteps onDone={closeSheet} />}
      </BottomSheet>
    </View>
  );
}
