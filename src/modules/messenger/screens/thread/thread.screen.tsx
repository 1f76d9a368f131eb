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
  // A notice can change the participant of the open route; the key keeps each draft in its own thread.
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
      {!viewModel.isOnline && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message="No signal. Messages will send later."
          />
        </View>
      )}
      <KeyboardGestureArea
        interpolator="ios"
        textInputNativeID={COMPOSER_INPUT_ID}
        style={styles.chat}
      >
        {viewModel.rows.length === 0 ? (
          <EmptyThread {...viewModel} />
        ) : (
          <MessageList
            rows={viewModel.rows}
            nextPage={viewModel.listener.nextPage}
            loadNextPage={viewModel.loadEarlierMessages}
          />
        )}
        <Composer
          controls={viewModel.composer}
          isInitiallyFocused={screenProps.route.params.draft !== undefined}
        />
      </KeyboardGestureArea>
    </Screen>
  );
}

function EmptyThread({
  participant,
  hasServerMessages,
  listener,
}: ThreadViewModel): ReactElement {
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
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
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  chat: { flex: 1 },
});
