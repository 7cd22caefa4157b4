import { readableAddress } from '@engine';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

function Address({ children, ...props }) {
  return (
    <AppText variant="caption" language="en" numberOfLines={3} selectable {...props}>
      {readableAddress(children)}
    </AppText>
  );
}

/** The address that was checked and, if it redirects, the one that was judged. */
export function Addresses({ scan: { normalizedTarget, finalUrl } }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View style={tw('rounded-tile bg-chip px-3 py-2')}>
      <Address testID="target">{normalizedTarget}</Address>
      {Boolean(finalUrl) && finalUrl !== normalizedTarget && (
        <View style={tw('mt-2 border-t border-line pt-2')}>
          <AppText variant="tag" color="muted">
            {t('result.finalAddress')}
          </AppText>
          <Address testID="final-address">{finalUrl}</Address>
        </View>
      )}
    </View>
  );
}
