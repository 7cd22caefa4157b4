import { fontFamily as familyOf } from './fonts';

// Indian scripts run wider than Latin, so their large sizes are smaller: a long word must fit a line.
const VARIANTS = {
  title: { face: 'display', size: 25, indicSize: 21 },
  number: { face: 'display', size: 28 },
  heading: { face: 'display', size: 19, indicSize: 17 },
  strong: { face: 'bold', size: 15, indicSize: 14 },
  body: { face: 'regular', size: 15, indicSize: 14 },
  caption: { face: 'regular', size: 13 },
  tag: { face: 'bold', size: 12 },
  overline: {
    face: 'bold',
    size: 12,
    latinOnly: { letterSpacing: 0.8, textTransform: 'uppercase' },
  },
};

export function textStyle(variant, language) {
  const { face, size, indicSize = size, latinOnly } = VARIANTS[variant];
  const fontFamily = familyOf(language, face);
  if (language === 'en') {
    const leading = face === 'display' ? 1.25 : 1.42;
    return { fontFamily, fontSize: size, lineHeight: Math.round(size * leading), ...latinOnly };
  }
  // Vowel signs reach above and below the line.
  return { fontFamily, fontSize: indicSize, lineHeight: Math.round(indicSize * 1.6) };
}
