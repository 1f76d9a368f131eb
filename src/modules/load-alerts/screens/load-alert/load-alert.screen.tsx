import type { ReactElement } from 'react';
import type { LocalRecord } from '../../../../core/sync/local-records';
import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../../domain/load-alert';
import { Banner } from '../../../../shared/components/feedback/banner.component';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { Skeleton } from '../../../../shared/components/feedback/skeleton.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../../shared/components/layout/screen.component';
import { Row } from '../../../../shared/components/layout/stack.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { Card, Divider } from '../../../../shared/components/ui/card.component';
import { IconCircle } from '../../../../shared/components/ui/icon.component';
import { Summary } from '../../../../shared/components/ui/list-row.component';
import { RouteSummary } from '../../../../shared/components/ui/route-summary.component';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useNow } from '../../../../shared/hooks/use-now.hook';
import { useRecordDownload } from '../../../../shared/hooks/use-record-download.hook';
import type { ScreenProps } from '../../../../shared/routes';
import { formatDayAndTime } from '../../../../shared/utils/date-format.util';
import { formatWeight } from '../../../../shared/utils/number-format.util';
import { LoadAlertHeader } from '../../components/load-alert-header.component';
import { useLoadAlertViewModel } from './load-alert.view-model';

export function LoadAlertScreen({
  route,
}: ScreenProps<'LoadAlert'>): ReactElement {
  const { loadAlertId } = route.params;
  const viewModel = useLoadAlertViewModel(loadAlertId);
  const { alert } = viewModel;
  return (
    <Screen>
      <AppBar title="Load alert" dismissal="back" />
      {alert === null ? (
        <ScreenContent reachesBottomEdge>
          <MissingAlert loadAlertId={loadAlertId} />
        </ScreenContent>
      ) : (
        <>
          <ScreenContent>
            <AlertDetails alert={alert} />
            <Row gap="md">
              {alert.status !== 'saved' && (
                <Button
                  label="Save"
                  icon="bookmark-outline"
                  variant="tinted"
                  size="medium"
                  flex={1}
                  onPress={viewModel.saveAlert}
                />
              )}
              <Button
                label="Delete"
                icon="trash-outline"
                variant="secondary"
                size="medium"
                flex={1}
                isDisabled={alert.status === 'deleted'}
                onPress={viewModel.deleteAlert}
              />
            </Row>
          </ScreenContent>
          <ScreenFooter>
            <Button
              label="Message controller"
              icon="chatbubble-outline"
              onPress={() => viewModel.messageController(alert)}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

function AlertDetails({
  alert,
}: {
  alert: LocalRecord<LoadAlert>;
}): ReactElement {
  const now = useNow();
  return (
    <>
      {alert.collectAt < now && (
        <Banner
          tone="warning"
          icon="time-outline"
          message="The collection time has passed. Ask your controller if it’s still available."
        />
      )}
      <Card>
        <LoadAlertHeader alert={alert} now={now} />
        <RouteSummary
          origin={{ title: alert.fromText, subtitle: 'Pickup' }}
          destination={{ title: alert.toText, subtitle: 'Delivery' }}
        />
        <Divider />
        <Summary
          title={formatDayAndTime(alert.collectAt, now)}
          subtitle="Collection"
          leading={<IconCircle name="time-outline" />}
        />
        <Summary
          title={formatWeight(alert.weightKg)}
          subtitle="Weight"
          leading={<IconCircle name="cube-outline" />}
        />
      </Card>
    </>
  );
}

function MissingAlert({ loadAlertId }: { loadAlertId: string }): ReactElement {
  const navigation = useAppNavigation();
  const download = useRecordDownload(loadAlertCollection, loadAlertId);
  switch (download.status) {
    case 'loading':
      return <Skeleton />;
    case 'unreachable':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title="Not downloaded yet"
          message="Opening this alert needs signal."
        >
          <Button
            label="Try again"
            isLoading={download.isFetching}
            onPress={download.retry}
          />
        </EmptyState>
      );
    case 'not-found':
      return (
        <EmptyState
          icon="flash-off-outline"
          tone="neutral"
          title="Alert not available"
          message="It has been deleted."
        >
          <Button
            label="See your alerts"
            onPress={() => navigation.popTo('Tabs', { screen: 'Alerts' })}
          />
        </EmptyState>
      );
  }
}
