import { FlatList } from 'react-native';

import { NoChecksYet, NoMatches } from '@/components/history/EmptyHistory';
import { HistoryHeader } from '@/components/history/HistoryHeader';
import { HistoryRow } from '@/components/history/HistoryRow';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Screen } from '@/components/shared/Screen';
import { useHistory } from '@/features/history/hooks/useHistory';
import { useTheme } from '@/theme/useTheme';

export default function HistoryScreen() {
  const { tw } = useTheme();
  const history = useHistory();
  const whenEmpty = history.isNarrowed ? (
    <NoMatches onShowEverything={history.showEverything} />
  ) : (
    history.load === 'whole' && <NoChecksYet icon="clock" />
  );
  return (
    <Screen isInTabs scrolls={false}>
      <FlatList
        testID="history"
        data={history.scans}
        renderItem={({ item }) => (
          <HistoryRow
            scan={item}
            onSwipeAway={history.swipeAway}
            onAskToRemove={history.askToRemove}
          />
        )}
        ListHeaderComponent={<HistoryHeader history={history} />}
        ListEmptyComponent={(history.scans && whenEmpty) || null}
        onEndReached={history.showMore}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw('gap-3 px-4 pb-5 pt-2')}
      />
      <ConfirmDialog question={history.question} />
    </Screen>
  );
}
