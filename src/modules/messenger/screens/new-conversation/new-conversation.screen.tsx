import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { DriverProfile } from '../../../../domain/driver-profile';
import { EmptyState } from '../../../../shared/components/feedback/empty-state.component';
import { EmptyListState } from '../../../../shared/components/feedback/list-state.component';
import { TextBox } from '../../../../shared/components/form/text-field.component';
import { AppBar } from '../../../../shared/components/layout/app-bar.component';
import { Screen } from '../../../../shared/components/layout/screen.component';
import { Avatar } from '../../../../shared/components/ui/avatar.component';
import { ListRow } from '../../../../shared/components/ui/list-row.component';
import { GroupedList } from '../../components/grouped-list.component';
import { useNewConversationViewModel } from './new-conversation.view-model';

export function NewConversationScreen(): ReactElement {
  const { searchText, changeSearchText, profiles, directory, openThread } =
    useNewConversationViewModel();
  return (
    <Screen>
      <AppBar title="New message" dismissal="back">
        <TextBox
          label="Search drivers"
          placeholder="Name or company"
          icon="search"
          autoCapitalize="words"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          value={searchText}
          onChangeText={changeSearchText}
        />
      </AppBar>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <GroupedList
          items={profiles}
          getKey={profile => profile.id}
          renderRow={profile => (
            <ProfileRow profile={profile} onOpen={openThread} />
          )}
          paging={directory}
          nextPageLabel="Show more drivers"
          reachesBottomEdge
          emptyState={
            directory.status === 'offline' ? (
              <EmptyState
                icon="cloud-offline-outline"
                tone="warning"
                title="No signal"
                message="Finding a driver needs signal. You can still write in your existing conversations."
              />
            ) : (
              <EmptyListState listener={directory}>
                <EmptyState
                  icon="people-outline"
                  title="No drivers found"
                  message={
                    searchText.trim() === ''
                      ? 'Other drivers appear here once they’re approved.'
                      : 'Check the spelling, or try their company’s name.'
                  }
                />
              </EmptyListState>
            )
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

interface ProfileRowProps {
  profile: DriverProfile;
  onOpen: (profile: DriverProfile) => void;
}

const ProfileRow = memo(
  ({ profile, onOpen }: ProfileRowProps): ReactElement => {
    return (
      <ListRow
        title={profile.name}
        subtitle={profile.companyName}
        leading={<Avatar name={profile.name} />}
        lineLimit={1}
        onPress={() => onOpen(profile)}
      />
    );
  },
);

const styles = StyleSheet.create({ results: { flex: 1 } });
