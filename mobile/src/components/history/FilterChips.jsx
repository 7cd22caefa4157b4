import { SCAN_SOURCES, SCAN_TYPES, VERDICTS } from '@engine';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ChoiceSheet } from '@/components/shared/ChoiceSheet';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

// `texts` is the group of keys that names the values.
const FILTERS = [
  { name: 'verdict', values: VERDICTS, texts: 'verdict' },
  { name: 'type', values: SCAN_TYPES, texts: 'history.types' },
  { name: 'source', values: SCAN_SOURCES, texts: 'source' },
];

function FilterChip({ filter: { name, values, texts }, selected, onSelect }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`history.filters.${name}`);
  const options = [
    { value: null, label: t('history.all') },
    ...values.map((value) => ({ value, label: t(`${texts}.${value}`) })),
  ];
  const chosen = options.find((option) => option.value === selected).label;
  const ink = selected ? 'on-brand' : 'ink';
  return (
    <>
      <Touchable
        aria-label={`${title}, ${chosen}`}
        onPress={() => setIsOpen(true)}
        style={tw(
          'max-w-full flex-row items-center gap-1 rounded-full border pl-4 pr-3',
          selected ? 'border-brand bg-brand' : 'border-line-strong bg-card',
        )}
      >
        <AppText variant="tag" color={ink} style={tw('shrink')}>
          {selected ? chosen : title}
        </AppText>
        <Icon name="chevron-down" size={15} color={ink} />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={options}
          selected={selected}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FilterChips({ filters, onChange }) {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      {FILTERS.map((filter) => (
        <FilterChip
          key={filter.name}
          filter={filter}
          selected={filters[filter.name] ?? null}
          onSelect={(value) => onChange(filter.name, value)}
        />
      ))}
    </View>
  );
}
