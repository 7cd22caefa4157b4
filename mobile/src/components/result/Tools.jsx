import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const TOOLS = [
  { name: 'copy', icon: 'copy' },
  { name: 'share', icon: 'share-2', needsVerdict: true },
  { name: 'recheck', icon: 'refresh-cw', needsVerdict: true },
  { name: 'remove', icon: 'trash-2' },
];

export function Tools({ scan, actions }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const tools = TOOLS.filter((tool) => scan.verdict || !tool.needsVerdict);
  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      {tools.map(({ name, icon }) => (
        <Button
          key={name}
          kind="outline"
          icon={icon}
          label={t(`result.${name}`)}
          onPress={actions[name]}
          style={tw('min-w-[45%] max-w-full grow')}
        />
      ))}
    </View>
  );
}
