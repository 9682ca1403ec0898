import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, LoadErrorView, SkeletonView, Screen } from '../../components/common';
import { DeleteAllButton } from '../../components/history/DeleteAllButton';
import { HistoryList } from '../../components/history/HistoryList';
import { useAction } from '../../hooks/useAction';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { selectHistory } from '../../store/history/historySelectors';
import { selectIsHistoryLoaded } from '../../store/history/historySlice';
import { refreshHistory } from '../../store/history/historyThunks';
import { useStoreSelector } from '../../store/hooks';
import { spacing } from '../../theme';

export function HistoryScreen(): ReactElement {
  const alerts = useStoreSelector(selectHistory);
  const isLoaded = useStoreSelector(selectIsHistoryLoaded);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshHistory);
  const manualRefresh = useAction(retryRefresh);

  if (!isLoaded && alerts.length === 0) {
    return (
      <Screen title="History">
        {errorMessage ? (
          <LoadErrorView
            title="Your history didn’t load"
            body={errorMessage}
            onRetry={retryRefresh}
          />
        ) : (
          <SkeletonView label="Loading your history" />
        )}
      </Screen>
    );
  }

  const outdatedBanner = (
    <Banner
      tone="neutral"
      icon="cloud-off"
      title="This list may be out of date"
      body="It shows what is saved on this phone."
      action={{ label: 'Retry', onPress: manualRefresh.runAction }}
      style={styles.banner}
    />
  );

  return (
    <Screen
      title="History"
      isScrollable={false}
      headerAction={alerts.some(alert => alert.phase === 'ended') && <DeleteAllButton />}
    >
      <HistoryList
        alerts={alerts}
        header={errorMessage ? outdatedBanner : null}
        isRefreshing={manualRefresh.isRunning}
        onRefresh={manualRefresh.runAction}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.sm },
});
