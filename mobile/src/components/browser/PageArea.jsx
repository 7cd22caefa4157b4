import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { FailurePage } from './FailurePage';
import { PageView } from './PageView';

function Cover() {
  const { tw, colors } = useTheme();
  const t = useTranslate();
  return (
    <View
      testID="browser-cover"
      style={tw('absolute inset-0 items-center justify-center gap-3 bg-page')}
    >
      <ActivityIndicator aria-hidden color={colors.muted} />
      <AppText color="muted">{t('browser.loading')}</AppText>
    </View>
  );
}

/** The page, and whatever stands in front of it until its address has been screened. */
export function PageArea({ browser }) {
  const { tw } = useTheme();
  const { view, isShowing, failure, dispatch, attachView } = browser;
  const page = view && <PageView key={view.id} ref={attachView} view={view} dispatch={dispatch} />;
  // A screen reader could fill in the forms of a look-only page, so that is hidden from it too.
  return (
    <View style={tw('flex-1 overflow-hidden')}>
      <View aria-hidden={!isShowing || view.isLookOnly} collapsable={false} style={tw('flex-1')}>
        {page}
      </View>
      {!isShowing && !failure && <Cover />}
      {failure && <FailurePage failure={failure} onRetry={browser.reload} onBack={browser.back} />}
    </View>
  );
}
