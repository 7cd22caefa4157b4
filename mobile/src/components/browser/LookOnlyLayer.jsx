import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const MOST_SCREENS = 10;

/**
 * Scrolls a page that gets no touches at all: the page is drawn tall and our own view moves it.
 * Without scripts its length is unknown, so it starts one screen tall, as its author expects, and
 * grows ahead of the scrolling.
 */
export function LookOnlyLayer({ children }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const [screenHeight, setScreenHeight] = useState(0);
  const [screens, setScreens] = useState(1);

  function growAhead({ nativeEvent }) {
    const needed = Math.ceil(nativeEvent.contentOffset.y / screenHeight) + 1;
    if (needed > screens) setScreens(Math.min(needed, MOST_SCREENS));
  }

  return (
    <ScrollView
      testID="browser-look-only"
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height)}
      onScroll={growAhead}
      scrollEventThrottle={50}
      // Android's stretch at the ends is known to crash on a tall WebView.
      overScrollMode="never"
      contentContainerStyle={tw('grow')}
    >
      <View
        aria-hidden
        collapsable={false}
        style={[tw('grow'), { pointerEvents: 'none', height: screenHeight * screens }]}
      >
        {children}
      </View>
      {screens < MOST_SCREENS ? (
        <View style={{ height: screenHeight }} />
      ) : (
        <AppText color="muted" style={tw('p-6 text-center')}>
          {t('browser.lookOnly.end')}
        </AppText>
      )}
    </ScrollView>
  );
}
