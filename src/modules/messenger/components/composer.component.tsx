import type { ReactElement } from 'react';
import { ScrollView, TextInput, useWindowDimensions } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '../../../domain/message';
import { ScreenFooter } from '../../../shared/components/layout/screen.component';
import { Row } from '../../../shared/components/layout/stack.component';
import { Chip } from '../../../shared/components/ui/chip.component';
import { IconButton } from '../../../shared/components/ui/icon-button.component';
import { Text } from '../../../shared/components/ui/text.component';
import {
  createStyleHook,
  useColors,
  useScheme,
} from '../../../shared/theme/theme';
import {
  MAX_FONT_SCALE,
  sizes,
  spacing,
  typography,
} from '../../../shared/theme/tokens';
import { formatCount } from '../../../shared/utils/number-format.util';
import type { ComposerControls } from '../hooks/use-composer.hook';

export const COMPOSER_INPUT_ID = 'composer-input';

/** The counter appears once this many characters, or fewer, remain. */
const COUNTER_THRESHOLD = 200;

const QUICK_REPLIES = [
  'On my way',
  'Running late',
  'Please call me',
  'Stuck in traffic',
  'OK, thanks',
];

interface ComposerProps {
  controls: ComposerControls;
  isInitiallyFocused: boolean;
}

export function Composer({
  controls,
  isInitiallyFocused,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const singleLineHeight =
    sizes.touchTarget + (fontScale - 1) * typography.body.lineHeight;
  const bodyLength = controls.text.trim().length;
  const remainingCount = MAX_MESSAGE_LENGTH - bodyLength;
  return (
    <ScreenFooter>
      {bodyLength === 0 && <QuickReplies onSelect={controls.sendQuickReply} />}
      {remainingCount <= COUNTER_THRESHOLD && (
        <LengthCounter remainingCount={remainingCount} />
      )}
      <Row gap="sm" align="flex-end">
        {/* No maxLength: it would truncate pasted text silently. */}
        <TextInput
          nativeID={COMPOSER_INPUT_ID}
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          autoFocus={isInitiallyFocused}
          value={controls.text}
          onChangeText={controls.changeText}
          style={[
            styles.input,
            // Returns the input to one line as soon as a sent message is cleared.
            controls.text === '' && { height: singleLineHeight },
            remainingCount < 0 && styles.invalidInput,
          ]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          tone="solid"
          isDisabled={bodyLength === 0 || remainingCount < 0}
          onPress={controls.sendText}
        />
      </Row>
    </ScreenFooter>
  );
}

function QuickReplies({
  onSelect,
}: {
  onSelect: (reply: string) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.quickReplies}
      contentContainerStyle={styles.quickRepliesContent}
    >
      {QUICK_REPLIES.map(reply => (
        <Chip key={reply} label={reply} onPress={() => onSelect(reply)} />
      ))}
    </ScrollView>
  );
}

function LengthCounter({
  remainingCount,
}: {
  remainingCount: number;
}): ReactElement {
  const count = formatCount(Math.abs(remainingCount), 'character');
  return remainingCount < 0 ? (
    <Text variant="caption" weight="semibold" color="danger" role="alert">
      {count} too long
    </Text>
  ) : (
    <Text variant="caption" color="textSecondary">
      {count} left
    </Text>
  );
}

const useStyles = createStyleHook(colors => ({
  quickReplies: { flexGrow: 0, marginHorizontal: -spacing.lg },
  quickRepliesContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 114,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: sizes.touchTarget / 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    backgroundColor: colors.background,
  },
  invalidInput: { borderColor: colors.danger },
}));
