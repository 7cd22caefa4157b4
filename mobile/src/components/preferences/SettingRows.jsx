import { useState } from 'react';
import { ActivityIndicator, Switch, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/theme/useTheme';

const ROW = 'flex-row items-center gap-3 p-3.5';

function Label({ icon, title, detail, isDestructive }) {
  const { tw } = useTheme();
  return (
    <>
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} size={38} />
      <View style={tw('flex-1')}>
        <AppText variant="strong" color={isDestructive ? 'danger-ink' : 'ink'}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

export function ActionRow({ onPress, isBusy = false, ...label }) {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label={[label.title, label.detail].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={tw(ROW)}
    >
      <Label {...label} />
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <Icon name="chevron-right" size={18} color="faint" />
      )}
    </Touchable>
  );
}

/** Opens the sheet that `renderSheet(close)` draws. */
export function SheetRow({ renderSheet, ...label }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow {...label} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

/** A thumb may hit the whole row; keyboards and screen readers meet only the switch. */
export function OnOffSetting({ isOn, onChange, ...label }) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw('flex-row items-center pr-3.5')}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={tw(ROW, 'flex-1')}
      >
        <Label {...label} />
      </Touchable>
      <Switch
        aria-label={label.title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.faint }}
        thumbColor={colors.white}
        activeThumbColor={colors.white}
      />
    </View>
  );
}
