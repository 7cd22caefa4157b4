import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useHasUnreadAlerts } from '@/features/alerts/hooks/useInbox';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { OfflineStrip } from './OfflineStrip';

const TABS = [
  { name: 'check', icon: 'shield' },
  { name: 'history', icon: 'clock' },
  { name: 'dashboard', icon: 'bar-chart-2' },
  { name: 'inbox', icon: 'bell' },
  { name: 'preferences', icon: 'settings' },
];

export function TabBar({ state, navigation }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const hasUnreadAlerts = useHasUnreadAlerts();
  const current = state.routes[state.index].name;
  return (
    <View style={[tw('border-t border-line bg-card'), { paddingBottom: insets.bottom }]}>
      <OfflineStrip />
      <View role="tablist" style={tw('w-full max-w-140 flex-row self-center px-1')}>
        {TABS.map(({ name, icon }) => {
          const color = name === current ? 'brand-ink' : 'muted';
          const isMarked = name === 'inbox' && hasUnreadAlerts;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={name === current}
              accessibilityHint={isMarked ? t('inbox.hasUnread') : undefined}
              onPress={() => navigation.navigate(name)}
              // Sized by their labels, which differ too much across languages for equal shares.
              style={tw('shrink grow items-center gap-1 pb-2 pt-2.5')}
            >
              <View>
                <Icon name={icon} size={22} color={color} />
                {isMarked && (
                  <View
                    testID="unread-mark"
                    style={tw(
                      'absolute -right-1 -top-0.5 h-3 w-3 rounded-full border-2 border-card bg-info-ink',
                    )}
                  />
                )}
              </View>
              <AppText variant="tag" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
