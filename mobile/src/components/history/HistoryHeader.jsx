import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { PageTitle } from '@/components/shared/PageTitle';
import { TextField } from '@/components/shared/TextField';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { HistoryLoad } from './EmptyHistory';
import { FilterChips } from './FilterChips';

const LONGEST_ADDRESS = 2048;

export function HistoryHeader({ history }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { search, setSearch } = history;
  if (!history.hasControls) {
    return (
      <View style={tw('gap-3')}>
        <PageTitle title={t('tabs.history')} />
        <HistoryLoad load={history.load} />
      </View>
    );
  }
  return (
    <View style={tw('gap-3 pb-1')}>
      <PageTitle title={t('tabs.history')}>
        <Button
          kind="outline"
          label={t('history.clear')}
          onPress={history.askToClear}
          style={tw('min-h-11 max-w-3/5 px-3 py-1')}
        />
      </PageTitle>
      <TextField
        label={t('history.search')}
        placeholder={t('history.searchExample')}
        inputMode="search"
        maxLength={LONGEST_ADDRESS}
        value={search}
        onChangeText={setSearch}
        trailing={
          search !== '' && (
            <IconButton icon="x" label={t('history.clearSearch')} onPress={() => setSearch('')} />
          )
        }
      />
      <FilterChips filters={history.filters} onChange={history.setFilter} />
      <HistoryLoad load={history.load} />
    </View>
  );
}
