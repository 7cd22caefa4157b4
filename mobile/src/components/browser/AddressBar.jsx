import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const FIRST_STEP = 0.08;

function ProgressBar({ progress }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const percent = Math.round(Math.max(progress, FIRST_STEP) * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('browser.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw('absolute bottom-0 left-0 h-[3px] bg-info'), { width: `${percent}%` }]}
    />
  );
}

// No padlock on HTTPS: scam sites have it too, and people read it as "safe".
function Address({ address: { prefix, domain, isSecure } }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const spoken = t('browser.addressLabel', { address: prefix + domain });
  return (
    <View
      accessible
      role="group"
      testID="browser-address"
      aria-label={isSecure ? spoken : `${t('browser.notSecure')}. ${spoken}`}
    >
      {/* It wraps, because cutting the end off a name is how addresses lie. */}
      <AppText color="muted" language="en" style={tw('text-center')}>
        {prefix}
        <AppText variant="strong" language="en">
          {domain}
        </AppText>
      </AppText>
      {!isSecure && (
        <View style={tw('flex-row items-center justify-center gap-1')}>
          <Icon name="unlock" size={12} color="danger-ink" />
          <AppText variant="tag" color="danger-ink" style={tw('shrink')}>
            {t('browser.notSecure')}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function AddressBar({ browser }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { address, isLoading } = browser;
  return (
    <View style={tw('flex-row items-center gap-2 px-3 py-2')}>
      <IconButton icon="x" label={t('browser.close')} onPress={browser.close} />
      <View style={tw('min-h-11 flex-1 justify-center rounded-control bg-chip px-2 py-0.5')}>
        {address ? (
          <Address address={address} />
        ) : (
          <AppText color="muted" style={tw('text-center')}>
            {t('browser.title')}
          </AppText>
        )}
      </View>
      {isLoading ? (
        <IconButton icon="stop-circle" label={t('browser.stop')} onPress={browser.stop} />
      ) : (
        <IconButton icon="rotate-cw" label={t('browser.reload')} onPress={browser.reload} />
      )}
      {isLoading && <ProgressBar progress={browser.progress} />}
    </View>
  );
}
