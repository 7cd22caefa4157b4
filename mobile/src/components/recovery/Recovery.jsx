import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const MOST_URGENT_FIRST = ['bank', 'helpline', 'password', 'identity', 'report', 'reportSender'];

function Step({ name, number, action }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View style={tw('flex-row gap-3')}>
      <View
        style={tw('min-h-7 min-w-7 items-center justify-center self-start rounded-full bg-chip')}
      >
        <AppText variant="tag" language="en">
          {number}
        </AppText>
      </View>
      <View style={tw('flex-1 gap-2')}>
        <AppText>{t(`recovery.${name}`)}</AppText>
        {action && (
          <Button
            kind="neutral"
            icon={action.icon}
            label={t(`recovery.${action.label}`)}
            onPress={action.onPress}
          />
        )}
      </View>
    </View>
  );
}

/** `actions` is RECOVERY_ACTIONS, except in the iOS share extension, which can open no other app. */
export function RecoveryList({ actions }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View testID="recovery" style={tw('gap-4')}>
      <AppText role="heading" variant="heading" aria-live="polite">
        {t('recovery.title')}
      </AppText>
      {MOST_URGENT_FIRST.map((name, index) => (
        <Step key={name} name={name} number={index + 1} action={actions?.[name]} />
      ))}
      <Notice tone="neutral" icon="alert-circle">
        {t('recovery.beware')}
      </Notice>
    </View>
  );
}

/** "I already paid…". The steps unfold in place, since this may be inside a sheet already. */
export function RecoveryOffer({ actions }) {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Button
        kind="outline"
        icon="life-buoy"
        label={t('recovery.open')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Card>
      <RecoveryList actions={actions} />
    </Card>
  );
}
