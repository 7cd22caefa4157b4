import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useInterception } from '../interception';

/**
 * Going back from a tapped link's screen, by any button, returns to the app where it was tapped.
 * The same scan, opened again from History, does not. iOS has no such call.
 */
export function useReturnToSender(scanId) {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    return navigation.addListener('beforeRemove', ({ data }) => {
      const { hasReturned, link, scanId: tappedId } = useInterception.getState();
      const isTappedLink = Boolean(link) || (scanId !== undefined && scanId === tappedId);
      if (data.action.type !== 'GO_BACK' || hasReturned || !isTappedLink) return;
      useInterception.setState({ hasReturned: true });
      BackHandler.exitApp();
    });
  }, [navigation, scanId]);
}
