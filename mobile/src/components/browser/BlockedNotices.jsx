import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { handoffTitle } from '@/features/browser/prompt-text';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const SHOWN_FOR_MS = 10_000;

function linesFor({ what, handoff }, t) {
  const attempt = t(`browser.blocked.${what}`);
  return handoff?.kind === 'upi' ? [attempt, handoffTitle(handoff, t)] : [attempt];
}

/** Drawn outside the page's own area, where a page cannot imitate it. */
export function BlockedNotices({ notices, onDismiss, onReview }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const lines = notices.flatMap((notice) => linesFor(notice, t));
  const spoken = [t('browser.blocked.label'), ...lines].join('. ');
  const expire = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    const timer = setTimeout(() => expire(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [spoken]);

  return (
    <View
      testID="browser-notice"
      style={tw('gap-2 border-t border-danger-line bg-danger-tint py-2 pl-4 pr-3')}
    >
      <View style={tw('flex-row items-center gap-2.5')}>
        <Icon name="slash" size={18} color="danger-ink" />
        <View style={tw('flex-1 gap-1')}>
          <AppText variant="overline" color="danger-ink">
            {t('browser.blocked.label')}
          </AppText>
          {lines.map((line) => (
            <AppText key={line} variant="strong">
              {line}
            </AppText>
          ))}
        </View>
        <IconButton icon="x" label={t('browser.dismiss')} onPress={onDismiss} />
      </View>
      {notices.some(({ prompt }) => prompt) && (
        <Button
          kind="outline"
          label={t('browser.handoff.review')}
          onPress={onReview}
          style={tw('min-h-11 py-0')}
        />
      )}
    </View>
  );
}
