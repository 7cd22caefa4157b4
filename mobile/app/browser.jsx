import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { FailurePage } from '@/components/browser/FailurePage';
import { SecureBrowser } from '@/components/browser/SecureBrowser';
import { useOpening } from '@/features/browser/opening';
import { useReturnToSender } from '@/features/incoming/hooks/useReturnToSender';
import { goBack } from '@/lib/navigation';
import { useTheme } from '@/theme/useTheme';

export default function BrowserScreen() {
  const { tw } = useTheme();
  const { scanId } = useLocalSearchParams();
  const opening = useOpening(scanId);
  useReturnToSender(scanId);
  // Android's views share one store of cookies, so a visit ends when another screen covers it.
  const isFocused = useIsFocused();
  return (
    <View style={tw('flex-1 bg-page')}>
      {opening && isFocused && <SecureBrowser key={scanId} opening={opening} />}
      {opening === null && <FailurePage failure={{ kind: 'missing' }} onBack={goBack} />}
    </View>
  );
}
