import { useMemo, type ReactElement } from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  SectionList,
  StyleSheet,
  type SectionListRenderItemInfo,
} from 'react-native';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { sizes, useAppTheme } from '../../theme';
import { groupAlertsByMonth, type MonthSection } from '../../utils/history/alertMonths';
import { Button, EmptyView, screenContentStyle, SectionHeader } from '../common';
import { HistoryCell } from './HistoryCell';
import { useNextHistoryPage } from './useNextHistoryPage';

function renderCell({
  item,
  index,
  section,
}: SectionListRenderItemInfo<AlertSummary, MonthSection>): ReactElement {
  return (
    <HistoryCell alert={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
  );
}

function renderMonthHeader({ section }: { section: MonthSection }): ReactElement {
  return <SectionHeader title={section.title} />;
}

interface HistoryListProps {
  alerts: AlertSummary[];
  header: ReactElement | null;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function HistoryList({
  alerts,
  header,
  isRefreshing,
  onRefresh,
}: HistoryListProps): ReactElement {
  const { colors } = useAppTheme();
  const { hasNextPage, hasFailed, loadNextPage } = useNextHistoryPage();
  const sections = useMemo(() => groupAlertsByMonth(alerts, Date.now()), [alerts]);

  const footer = hasFailed ? (
    <Button
      label="Older alerts didn’t load. Retry"
      icon="refresh"
      variant="link"
      onPress={loadNextPage}
    />
  ) : (
    <ActivityIndicator
      aria-label="Loading older alerts"
      color={colors.textSecondary}
      style={styles.spinner}
    />
  );

  return (
    <SectionList
      aria-label="Past alerts"
      sections={sections}
      renderItem={renderCell}
      renderSectionHeader={renderMonthHeader}
      stickySectionHeadersEnabled={false}
      onEndReached={hasFailed ? undefined : loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.textSecondary}
        />
      }
      ListHeaderComponent={header}
      ListFooterComponent={hasNextPage ? footer : null}
      ListEmptyComponent={
        <EmptyView
          icon="history"
          title="No alerts yet"
          body="Your alerts are kept here, with their location and results."
        />
      }
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  spinner: { height: sizes.touchTarget },
});
