import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { handoffTitle } from '@/features/browser/prompt-text';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const SHOWN_FOR_MS = 10_000;

function linesFor({ what, handoff, words }, t) {
  const attempt = t(`browser.blocked.${what}`);
  if (words) return [attempt, t('browser.dialog.quoted', { words })];
  return handoff?.kind === 'upi' ? [attempt, handoffTitle(handoff, t)] : [attempt];
}

/** Drawn outside the page's own area, where a page cannot imitate it. */
export function BlockedNotices({ browser }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { notices, noticeExit, dismissNotices } = browser;
  const lines = notices.flatMap((notice) => linesFor(notice, t));
  const spoken = [t('browser.blocked.label'), ...lines].join('. ');
  const expire = useEffectEvent(dismissNotices);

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
        <ScrollView style={tw('max-h-48 flex-1')} contentContainerStyle={tw('gap-1')}>
          <AppText variant="overline" color="danger-ink">
            {t('browser.blocked.label')}
          </AppText>
          {lines.map((line) => (
            <AppText key={line} variant="strong">
              {line}
            </AppText>
          ))}
          {browser.wouldCheckHelp && (
            <AppText variant="caption">{t('browser.unproven.checkFirst')}</AppText>
          )}
        </ScrollView>
        <IconButton icon="x" label={t('browser.dismiss')} onPress={dismissNotices} />
      </View>
      {notices.some(({ prompt }) => prompt) && (
        <Button
          kind="outline"
          label={t('browser.handoff.review')}
          onPress={browser.reviewNotice}
          style={tw('min-h-11 py-0')}
        />
      )}
      {noticeExit && (
        <Button
          kind="outline"
          icon="external-link"
          label={t('browser.menu.system')}
          onPress={() => browser.leaveBy(noticeExit)}
          style={tw('min-h-11 py-0')}
        />
      )}
    </View>
  );
}
