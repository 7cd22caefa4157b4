import { FlatList, View } from 'react-native';

import { AlertRow } from '@/components/inbox/AlertRow';
import { NotificationsOff } from '@/components/inbox/NotificationsOff';
import { EmptyState } from '@/components/shared/EmptyState';
import { PageTitle } from '@/components/shared/PageTitle';
import { Screen } from '@/components/shared/Screen';
import { useInbox } from '@/features/alerts/hooks/useInbox';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export default function InboxScreen() {
  const { tw } = useTheme();
  const t = useTranslate();
  const { alerts, access, open } = useInbox();
  return (
    <Screen isInTabs scrolls={false}>
      <FlatList
        data={alerts}
        renderItem={({ item }) => <AlertRow alert={item} onPress={() => open(item)} />}
        ListHeaderComponent={
          <View style={tw('gap-3 pb-1')}>
            <PageTitle title={t('tabs.inbox')} />
            <NotificationsOff access={access} />
          </View>
        }
        ListEmptyComponent={
          alerts && (
            <EmptyState icon="bell" title={t('inbox.emptyTitle')} message={t('inbox.emptyBody')} />
          )
        }
        contentContainerStyle={tw('gap-3 px-4 pb-5 pt-2')}
      />
    </Screen>
  );
}
