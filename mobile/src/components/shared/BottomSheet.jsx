import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

/** Fills its parent, a Modal or a transparent screen, and dims what is behind. `footer` stays in view. */
export function BottomSheet({ onClose, footer, children }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const aboveHomeBar = { paddingBottom: insets.bottom + 20 };
  return (
    <View style={[tw('flex-1 justify-end bg-scrim'), { paddingTop: insets.top + 16 }]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={tw('absolute inset-0')}
      />
      <View
        style={tw('w-full max-w-140 shrink self-center rounded-t-sheet border border-line bg-card')}
      >
        <View style={tw('my-3 h-1 w-10 self-center rounded-full bg-line-strong')} />
        <ScrollView contentContainerStyle={[tw('gap-3 px-5 pb-3'), !footer && aboveHomeBar]}>
          {children}
        </ScrollView>
        {footer && (
          <View style={[tw('border-t border-line px-5 pt-3'), aboveHomeBar]}>{footer}</View>
        )}
      </View>
    </View>
  );
}
