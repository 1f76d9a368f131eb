import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Banner } from '../../../../shared/components/feedback/banner.component';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenFooter,
  useContentStyle,
} from '../../../../shared/components/layout/screen.component';
import { Column } from '../../../../shared/components/layout/stack.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { GroupedRow } from '../../../../shared/components/ui/grouped-row.component';
import { SectionTitle } from '../../../../shared/components/ui/list-row.component';
import { spacing } from '../../../../shared/theme/tokens';
import { formatCount } from '../../../../shared/utils/number-format.util';
import { ConnectionCard } from '../../components/connection-card.component';
import { FailedEntryRow } from '../../components/failed-entry-row.component';
import { WaitingEntryRow } from '../../components/waiting-entry-row.component';
import { useOfflineManagerViewModel } from './offline-manager.view-model';

export function OfflineManagerScreen(): ReactElement {
  const viewModel = useOfflineManagerViewModel();
  const { bookingInProgress, quarantinedRecordCount } = viewModel;
  const contentStyle = useContentStyle({
    reachesBottomEdge: bookingInProgress === null,
  });
  const fixCountText =
    viewModel.unsentFixCount > 0
      ? formatCount(viewModel.unsentFixCount, 'fix', 'fixes')
      : 'Current position';

  return (
    <Screen>
      <AppBar title="Offline manager" dismissal="back" />
      <SectionList
        sections={viewModel.sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <Column gap="md">
            <ConnectionCard
              isOnline={viewModel.isOnline}
              onTryNow={viewModel.sendNow}
            />
            {quarantinedRecordCount > 0 && (
              <Banner
                tone="warning"
                icon="warning"
                message={`${formatCount(quarantinedRecordCount, 'saved record')} on this phone couldn’t be read. Ask your controller if anything is missing.`}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="All sent"
            message="Anything you do without signal waits here, and is sent as soon as it can be."
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <GroupedRow index={index} rowCount={section.data.length}>
            {item.state === 'failed' ? (
              <FailedEntryRow entry={item} />
            ) : (
              <WaitingEntryRow
                entry={item}
                detail={item.kind === 'location' ? fixCountText : item.detail}
              />
            )}
          </GroupedRow>
        )}
      />
      {bookingInProgress && (
        <ScreenFooter>
          <Button
            label={`Resume ${bookingInProgress.reference}`}
            onPress={() => viewModel.resumeBooking(bookingInProgress.id)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  sectionHeader: { paddingVertical: spacing.md },
});
