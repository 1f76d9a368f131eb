import type { ReactElement } from 'react';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { EmptyListState } from '../../../../shared/components/feedback/list-state.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import { Screen } from '../../../../shared/components/layout/screen.component';
import { ConnectionBanner } from '../../../../shared/components/sync/connection-banner.component';
import { Button } from '../../../../shared/components/ui/button.component';
import { Card } from '../../../../shared/components/ui/card.component';
import { IconButton } from '../../../../shared/components/ui/icon-button.component';
import { SectionTitle } from '../../../../shared/components/ui/list-row.component';
import { ConversationRow } from '../../components/conversation-row.component';
import { GroupedList } from '../../components/grouped-list.component';
import { useConversationsViewModel } from './conversations.view-model';

export function ConversationsScreen(): ReactElement {
  const { controller, coworkers, listener, openThread, startConversation } =
    useConversationsViewModel();
  return (
    <Screen>
      <AppBar
        title="Messages"
        trailing={
          <IconButton
            icon="create-outline"
            label="New message"
            tone="primary"
            onPress={startConversation}
          />
        }
      />
      <GroupedList
        items={coworkers}
        getKey={summary => summary.participant.id}
        renderRow={summary => (
          <ConversationRow summary={summary} onOpen={openThread} />
        )}
        paging={listener}
        nextPageLabel="Show earlier conversations"
        header={
          <>
            <ConnectionBanner />
            <Card layout="flush">
              <ConversationRow summary={controller} onOpen={openThread} />
            </Card>
            {coworkers.length > 0 && <SectionTitle title="Co-workers" />}
          </>
        }
        emptyState={
          <EmptyListState listener={listener}>
            <EmptyState
              icon="people-outline"
              title="No co-worker chats"
              message="Message another driver about traffic, sites or kit."
            >
              <Button
                label="Find a driver"
                icon="search"
                variant="tinted"
                onPress={startConversation}
              />
            </EmptyState>
          </EmptyListState>
        }
      />
    </Screen>
  );
}
