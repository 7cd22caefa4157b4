// Each accent comes as a solid, a tint, a line, and an ink that keeps 4.5:1 as text on the tint.
function accent(name, solid, ink, tintAlpha) {
  return {
    [name]: solid,
    [`${name}-ink`]: ink,
    [`${name}-tint`]: `${solid}${tintAlpha}`,
    [`${name}-line`]: `${solid}47`,
  };
}

const SHARED = {
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
  scrim: '#000000A6',
  alarm: '#DC2626',
  'on-brand': '#0C0C14',
};

export const PALETTES = {
  dark: {
    ...SHARED,
    page: '#09090E',
    card: '#13131B',
    raised: '#191921',
    chip: '#202029',
    line: '#FFFFFF12',
    'line-strong': '#FFFFFF21',
    ink: '#F2F2F7',
    muted: '#A1A1AA',
    faint: '#5F5F66',
    ...accent('brand', '#F97316', '#F97316', '1A'),
    ...accent('safe', '#22C55E', '#22C55E', '1A'),
    ...accent('danger', '#EF4444', '#F87171', '1A'),
    ...accent('warning', '#FBBF24', '#FBBF24', '1A'),
    ...accent('info', '#60A5FA', '#60A5FA', '1A'),
    ...accent('neutral', '#A1A1AA', '#A1A1AA', '1A'),
  },
  light: {
    ...SHARED,
    page: '#F3F3F8',
    card: '#FFFFFF',
    raised: '#F8F8FC',
    chip: '#EFEFF5',
    line: '#00000012',
    'line-strong': '#00000021',
    ink: '#0C0C14',
    muted: '#62626A',
    faint: '#A3A3A6',
    ...accent('brand', '#EA6C0A', '#A84B00', '14'),
    ...accent('safe', '#16A34A', '#166534', '14'),
    ...accent('danger', '#DC2626', '#B91C1C', '12'),
    ...accent('warning', '#D97706', '#92400E', '14'),
    ...accent('info', '#3B82F6', '#1D4ED8', '12'),
    ...accent('neutral', '#71717A', '#52525B', '17'),
  },
};
