import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { useTheme } from '@/theme/useTheme';

function stepsFor(scan, actions) {
  const isLink = scan.type === 'url';
  const isSettled = Boolean(scan.verdict || scan.obstacle);
  return [
    scan.verdict === 'risky' && { name: 'goBack', icon: 'arrow-left', onPress: goBack },
    !scan.verdict && scan.obstacle && { name: 'retry', icon: 'refresh-cw', onPress: actions.retry },
    isLink && isSettled && { name: 'openSecure', icon: 'lock', onPress: actions.openSecure },
    isLink &&
      isSettled && { name: 'openSystem', icon: 'external-link', onPress: actions.openSystem },
  ].filter(Boolean);
}

/** The ways onward, safest first. The first one is the prominent one. */
export function NextSteps({ scan, actions }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const steps = stepsFor(scan, actions);
  if (steps.length === 0) return null;
  return (
    <View testID="next-steps" style={tw('gap-2')}>
      {steps.map(({ name, icon, onPress }, position) => (
        <Button
          key={name}
          kind={position === 0 ? 'neutral' : 'outline'}
          icon={icon}
          label={t(`result.${name}`)}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
