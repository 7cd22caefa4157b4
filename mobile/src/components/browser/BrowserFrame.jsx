import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { AddressBar } from './AddressBar';
import { BlockedNotices } from './BlockedNotices';
import { LookOnlyBar } from './LookOnlyBar';
import { PageArea } from './PageArea';
import { Toolbar } from './Toolbar';
import { VerdictBanner } from './VerdictBanner';

/** The page with our bars above and below it. */
export function BrowserFrame({ browser }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { notices, view, isShowing } = browser;
  return (
    <View style={[tw('flex-1'), { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {/* iOS's web view makes its own room for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={tw('flex-1')}
      >
        <AddressBar browser={browser} />
        {!browser.failure && (
          <VerdictBanner banner={browser.banner} onExplain={() => browser.openSheet('reason')} />
        )}
        <PageArea browser={browser} />
        {notices.length > 0 && <BlockedNotices browser={browser} />}
        {isShowing && view.isLookOnly && <LookOnlyBar onUnlock={browser.askToUnlock} />}
        {Platform.OS === 'web' && isShowing && (
          <AppText variant="caption" color="muted" style={tw('border-t border-line px-4 py-1.5')}>
            {t('browser.web.limits')}
          </AppText>
        )}
        <Toolbar browser={browser} />
      </KeyboardAvoidingView>
    </View>
  );
}
