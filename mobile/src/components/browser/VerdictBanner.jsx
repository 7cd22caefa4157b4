import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { STATE_LOOKS } from '@/constants/scan-looks';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

// "Not checked" is blue, like a pending scan, so that it is never mistaken for Unknown.
const LOOKS = {
  safe: STATE_LOOKS.safe,
  unknown: STATE_LOOKS.unknown,
  risky: STATE_LOOKS.risky,
  ledHere: STATE_LOOKS.risky,
  suspect: { icon: 'alert-triangle', box: 'bg-danger-tint border-danger-line', ink: 'danger-ink' },
  checking: STATE_LOOKS.pending,
  unchecked: { ...STATE_LOOKS.pending, icon: 'info' },
};

function Verdict({ banner: { kind, judgement, note }, onExplain }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { icon, box, ink } = LOOKS[kind];
  const Strip = judgement ? Touchable : View;
  return (
    <Strip
      testID={`browser-banner-${kind}`}
      {...(judgement && { onPress: onExplain, accessibilityHint: t('browser.banner.why') })}
      style={tw('min-h-11 flex-row items-center gap-2.5 border-t border-b px-4 py-1.5', box)}
    >
      <Icon name={icon} size={18} color={ink} />
      <View style={tw('flex-1')}>
        <AppText variant="strong" color={ink}>
          {t(`browser.banner.${kind}`)}
        </AppText>
        {note && (
          <AppText variant="caption" color={ink}>
            {t(`browser.banner.${note.key}`, { checked: note.checked })}
          </AppText>
        )}
      </View>
      {judgement && <Icon name="chevron-right" size={18} color={ink} />}
    </Strip>
  );
}

/** Between pages it stays, empty, so that the page below does not jump. */
export function VerdictBanner({ banner, onExplain }) {
  const { tw } = useTheme();
  return (
    <View testID="browser-banner" aria-live="polite" style={tw('min-h-11')}>
      {banner && <Verdict banner={banner} onExplain={onExplain} />}
    </View>
  );
}
