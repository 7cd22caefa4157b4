import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { STATE_LOOKS } from '@/constants/scan-looks';
import { useTheme } from '@/theme/useTheme';

// The drawing is stretched to its box, so these are only proportions.
const WIDTH = 280;
const HEIGHT = 120;
const MARGIN = 2;
const UNSTRETCHED = { vectorEffect: 'non-scaling-stroke', strokeLinejoin: 'round' };

/** Draws the layers that stackDays gives. */
export function StackedLines({ layers, ceiling }) {
  const { colors } = useTheme();
  const heightOf = (count) => HEIGHT * (1 - count / ceiling);
  const pointsOf = (counts) =>
    counts.map((count, day) => `${(WIDTH * day) / (counts.length - 1)},${heightOf(count)}`);
  const colorOf = (verdict) => colors[STATE_LOOKS[verdict].tone];
  const drawn = layers.filter((layer) => layer.total > 0);

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 ${-MARGIN} ${WIDTH} ${HEIGHT + 2 * MARGIN}`}
      preserveAspectRatio="none"
    >
      {[ceiling, ceiling / 2].map(heightOf).map((y) => (
        <Line key={y} x2={WIDTH} y1={y} y2={y} stroke={colors['line-strong']} {...UNSTRETCHED} />
      ))}
      {drawn.map(({ verdict, bottom, top }) => (
        <Polygon
          key={verdict}
          points={[...pointsOf(top), ...pointsOf(bottom).reverse()].join(' ')}
          fill={colorOf(verdict)}
          fillOpacity={0.3}
        />
      ))}
      {/* Lower lines go on last: where a layer is empty, the line beneath it is the true one. */}
      {[...drawn].reverse().map(({ verdict, top }) => (
        <Polyline
          key={verdict}
          points={pointsOf(top).join(' ')}
          fill="none"
          stroke={colorOf(verdict)}
          strokeWidth={2}
          {...UNSTRETCHED}
        />
      ))}
      <Line x2={WIDTH} y1={HEIGHT} y2={HEIGHT} stroke={colors.faint} strokeWidth={2.5} />
    </Svg>
  );
}
