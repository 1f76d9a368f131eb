import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PLACE_LENGTH } from '../../../domain/fields';
import { journeyCollection } from '../../../domain/journey';
import { splitPlaceText, type Place } from '../../../domain/place';
import { normalizeSearchText } from '../../../domain/search-text';
import { TextBox } from '../../../shared/components/form/text-field.component';
import {
  Screen,
  ScreenContent,
} from '../../../shared/components/layout/screen.component';
import { Column } from '../../../shared/components/layout/stack.component';
import { ThemedStatusBar } from '../../../shared/components/layout/themed-status-bar.component';
import { IconButton } from '../../../shared/components/ui/icon-button.component';
import { Icon } from '../../../shared/components/ui/icon.component';
import {
  ListGroup,
  ListRow,
} from '../../../shared/components/ui/list-row.component';
import { Text } from '../../../shared/components/ui/text.component';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { createStyleHook } from '../../../shared/theme/theme';
import { spacing } from '../../../shared/theme/tokens';
import { searchPlaces } from '../gazetteer/search-places';
import type { PlaceFieldName } from '../journey-form.interface';
import { selectRecentPlaces } from '../utils/journey-selection.util';

const PROMPTS: Record<PlaceFieldName, string> = {
  origin: 'Where from?',
  destination: 'Where to?',
};

export interface PlaceSearchProps {
  fieldName: PlaceFieldName;
  currentPlace: Place;
  onSelect: (place: Place) => void;
  onDismiss: () => void;
}

/** Takes the whole screen, so that suggestions stay visible above the keyboard of a small phone. */
export function PlaceSearch({
  fieldName,
  currentPlace,
  onSelect,
  onDismiss,
}: PlaceSearchProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const recentPlaces = useRecordSelection(
    journeyCollection,
    selectRecentPlaces,
  );
  // Text that was kept as typed is offered for correction; a listed place is simply replaced.
  const [query, setQuery] = useState(
    currentPlace.coordinates ? '' : currentPlace.text,
  );
  const typedPlace: Place = { text: query.trim(), coordinates: null };
  const isSearching = normalizeSearchText(query) !== '';
  const places = isSearching ? searchPlaces(query) : recentPlaces;

  return (
    <Screen>
      <ThemedStatusBar />
      <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton icon="chevron-back" label="Back" onPress={onDismiss} />
        <Column isFlexible>
          <TextBox
            label={PROMPTS[fieldName]}
            placeholder={PROMPTS[fieldName]}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() =>
              isSearching ? onSelect(places.at(0) ?? typedPlace) : onDismiss()
            }
            maxLength={MAX_PLACE_LENGTH}
            autoFocus
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            trailing={
              query !== '' && (
                <IconButton
                  icon="close"
                  label="Clear"
                  onPress={() => setQuery('')}
                />
              )
            }
          />
        </Column>
      </View>
      <ScreenContent reachesBottomEdge>
        {(isSearching || places.length > 0) && (
          <ListGroup title={isSearching ? undefined : 'Recent'}>
            {places.map(place => {
              const { name, area } = splitPlaceText(place.text);
              return (
                <ListRow
                  key={place.text}
                  title={name}
                  subtitle={area}
                  leading={
                    <Icon
                      name={isSearching ? 'location-outline' : 'time-outline'}
                    />
                  }
                  onPress={() => onSelect(place)}
                />
              );
            })}
            {isSearching && (
              <ListRow
                title={`Use “${typedPlace.text}”`}
                subtitle="As typed, without a map position"
                leading={<Icon name="create-outline" />}
                onPress={() => onSelect(typedPlace)}
              />
            )}
          </ListGroup>
        )}
        {places.length === 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            {isSearching
              ? 'No town or UK postcode matches. Check the spelling, or try the nearest town.'
              : 'Type a town in the UK or Europe, or a UK postcode. Search works without signal.'}
          </Text>
        )}
      </ScreenContent>
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
