import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';
import { ScanFrame } from '../shared/ScanFrame';

// The app icon's drawing: a shield that holds two links of a chain.
const SHIELD = 'M110 68l33 12v27c0 21-14 37-33 45-19-8-33-24-33-45V80z';
const CHAIN =
  'M106 112a8 8 0 0 0 11 1l7-7a8 8 0 0 0-11-11l-3 3M114 104a8 8 0 0 0-11-1l-7 7a8 8 0 0 0 11 11l3-3';

export function Emblem() {
  const { tw, colors } = useTheme();
  return (
    <View aria-hidden style={tw('h-55 w-55 items-center justify-center')}>
      <Svg width={220} height={220} viewBox="0 0 220 220" style={tw('absolute')}>
        <Defs>
          <RadialGradient id="glow">
            <Stop offset="0" stopColor={colors.brand} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={110} cy={110} r={110} fill="url(#glow)" />
        <Circle cx={110} cy={110} r={92} fill="none" stroke={colors['brand-line']} />
        <Circle cx={110} cy={110} r={108} fill="none" stroke={colors.line} strokeDasharray="3 6" />
        <Path d={SHIELD} fill={colors.brand} />
        <Path
          d={CHAIN}
          fill="none"
          stroke={colors['on-brand']}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={tw('h-30 w-30')}>
        <ScanFrame />
      </View>
    </View>
  );
}
