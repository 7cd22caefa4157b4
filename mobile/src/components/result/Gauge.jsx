import { RISKY_FROM, UNKNOWN_FROM } from '@engine';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { STATE_LOOKS } from '@/constants/scan-looks';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const WIDTH = 112;
const HEIGHT = 64;
const RADIUS = 47;
// In score points, left open between the bands.
const GAP = 3.5;

const BANDS = [
  { verdict: 'safe', from: 0, to: UNKNOWN_FROM - GAP },
  { verdict: 'unknown', from: UNKNOWN_FROM + GAP, to: RISKY_FROM - GAP },
  { verdict: 'risky', from: RISKY_FROM + GAP, to: 100 },
];

function pointAt(score) {
  const angle = Math.PI * (1 - score / 100);
  return { x: WIDTH / 2 + RADIUS * Math.cos(angle), y: WIDTH / 2 - RADIUS * Math.sin(angle) };
}

function arc({ from, to }) {
  const [start, end] = [pointAt(from), pointAt(to)];
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export function Gauge({ score, verdict }) {
  const { tw, colors } = useTheme();
  const t = useTranslate();
  const marker = pointAt(score);
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.scoreSpoken', { score })}
      style={tw('items-center')}
    >
      <View style={tw('items-center justify-end')}>
        <Svg width={WIDTH} height={HEIGHT}>
          {BANDS.map((band) => (
            <Path
              key={band.verdict}
              d={arc(band)}
              fill="none"
              stroke={colors[STATE_LOOKS[band.verdict].tone]}
              strokeOpacity={band.verdict === verdict ? 1 : 0.28}
              strokeWidth={8}
              strokeLinecap="round"
            />
          ))}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={6.5}
            fill={colors.ink}
            stroke={colors.card}
            strokeWidth={3}
          />
        </Svg>
        <AppText
          testID="score"
          variant="number"
          language="en"
          maxFontSizeMultiplier={1.2}
          style={tw('absolute')}
        >
          {score}
        </AppText>
      </View>
      <AppText variant="tag" color="muted">
        {t('result.score')}
      </AppText>
    </View>
  );
}
