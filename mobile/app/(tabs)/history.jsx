import { FlatList } from 'react-native';

import { HistoryHeader } from '@/components/history/HistoryHeader';
import { HistoryRow } from '@/components/history/HistoryRow';
import { NoChecksYet } from '@/components/history/NoChecksYet';
import { NoMatches } from '@/components/history/NoMatches';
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
    <NoChecksYet icon="clock" />
  );
  return (
    <Screen isInTabs scrolls={false}>
      <FlatList
        testID="history"
        data={history.scans}
        renderItem={({ item }) => (
          <HistoryRow
            scan={item}
            onSwipeAway={history.remove}
            onAskToRemove={history.askToRemove}
          />
        )}
        ListHeaderComponent={<HistoryHeader history={history} />}
        ListEmptyComponent={history.scans && whenEmpty}
        onEndReached={history.showMore}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw('gap-3 px-4 pb-5 pt-2')}
      />
      <ConfirmDialog question={history.question} />
    </Screen>
  );
}
