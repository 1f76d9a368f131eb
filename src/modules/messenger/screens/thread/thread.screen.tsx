import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardGestureArea } from 'react-native-keyboard-controller';
import { Banner } from '../../../../shared/components/feedback/banner.component';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { EmptyListState } from '../../../../shared/components/feedback/list-state.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import {
  Screen,
  useContentStyle,
} from '../../../../shared/components/layout/screen.component';
import type { ScreenProps } from '../../../../shared/routes';
import { spacing } from '../../../../shared/theme/tokens';
import {
  Composer,
  COMPOSER_INPUT_ID,
} from '../../components/composer.component';
import { MessageList } from '../../components/message-list.component';
import { ParticipantAvatar } from '../../components/participant-avatar.component';
import { isController } from '../../utils/participant.util';
import { useThreadViewModel, type ThreadViewModel } from './thread.view-model';

export function ThreadScreen(screenProps: ScreenProps<'Thread'>): ReactElement {
  // `navigate` can change the participant of the open route; the key keeps each draft in its own thread.
  return (
    <Thread key={screenProps.route.params.participantId} {...screenProps} />
  );
}

function Thread(screenProps: ScreenProps<'Thread'>): ReactElement {
  const viewModel = useThreadViewModel(screenProps);
  return (
    <Screen>
      <AppBar
        title={viewModel.participant.name}
        dismissal="back"
        leading={<ParticipantAvatar participant={viewModel.participant} />}
      />
      <ThreadBanner {...viewModel} />
      <KeyboardGestureArea
        interpolator="ios"
        textInputNativeID={COMPOSER_INPUT_ID}
        style={styles.flexible}
      >
        <View style={styles.flexible}>
          {/* Mounted even when empty: it lifts only for a keyboard that opens after it mounts. */}
          <MessageList
            rows={viewModel.rows}
            isOffline={viewModel.listener.status === 'offline'}
            nextPage={viewModel.listener.nextPage}
            loadNextPage={viewModel.loadEarlierMessages}
          />
          {viewModel.rows.length === 0 && <EmptyThread {...viewModel} />}
        </View>
        <Composer
          controls={viewModel.composer}
          isInitiallyFocused={screenProps.route.params.draft !== undefined}
        />
      </KeyboardGestureArea>
    </Screen>
  );
}

function ThreadBanner({
  isOnline,
  listener,
  rows,
}: ThreadViewModel): ReactElement | null {
  const areRowsStale = listener.status === 'error' && rows.length > 0;
  if (isOnline && !areRowsStale) {
    return null;
  }
  return (
    <View style={styles.banner}>
      {isOnline ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          message="Couldn’t check for new messages."
          action={{ label: 'Retry', onPress: listener.restart }}
        />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="No signal. Messages will send later."
        />
      )}
    </View>
  );
}

function EmptyThread({
  participant,
  hasServerMessages,
  listener,
}: ThreadViewModel): ReactElement {
  return (
    <ScrollView
      style={StyleSheet.absoluteFill}
      contentContainerStyle={useContentStyle()}
    >
      <EmptyListState listener={listener}>
        {hasServerMessages ? (
          <EmptyState
            icon="cloud-download-outline"
            title="Not downloaded yet"
            message="These messages will appear when you have signal."
          />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message={
              isController(participant.id)
                ? 'Ask about a job, or say how it’s going.'
                : 'Write a message, or pick a quick reply.'
            }
          />
        )}
      </EmptyListState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, paddingBottom: spacing.sm },
  flexible: { flex: 1 },
});
