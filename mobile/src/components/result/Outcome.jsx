import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { cautionOf } from '@/features/checks/scan-text';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { NoVerdictCard } from './NoVerdictCard';
import { VerdictCard } from './VerdictCard';

const ICONS = {
  goBack: 'arrow-left',
  retry: 'refresh-cw',
  checkLinks: 'link',
  openSecure: 'lock',
  openSystem: 'external-link',
};

/** The names of the ways onward, safest first. */
function stepsFor(scan) {
  if (!scan.verdict && !scan.obstacle) return [];
  const isRisky = cautionOf(scan) === 'risky';
  const forEmail = isRisky ? [] : ['checkLinks'];
  return [
    ...(isRisky ? ['goBack'] : []),
    ...(!scan.verdict || scan.status === 'failed' ? ['retry'] : []),
    ...(scan.type === 'url' ? ['openSecure', 'openSystem'] : forEmail),
  ];
}

/** What was found, and the ways onward. The first of them is the prominent one. */
export function Outcome({ scan, actions }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const steps = stepsFor(scan);
  const buttons = steps.map((name, position) => (
    <Button
      key={name}
      kind={position === 0 ? 'neutral' : 'outline'}
      icon={ICONS[name]}
      label={t(`result.${name}`)}
      onPress={actions[name]}
    />
  ));
  // The way out comes before the reason, whose length would push it off a small screen.
  const inCard = steps[0] === 'goBack' ? 1 : 0;
  const TopCard = scan.verdict ? VerdictCard : NoVerdictCard;
  return (
    <View testID={steps.length > 0 ? 'next-steps' : undefined} style={tw('gap-4')}>
      <TopCard scan={scan} action={buttons.slice(0, inCard)} />
      {buttons.length > inCard && <View style={tw('gap-2')}>{buttons.slice(inCard)}</View>}
    </View>
  );
}
