import { screen } from '@testing-library/react-native';
import { enterText, openTab, pressButton } from './interactions';

export async function openThread(participantName: string) {
  await openTab('Messages');
  await pressButton(new RegExp(`^${participantName},`));
  await screen.findByLabelText('Message');
}

/** Types and sends a message, and waits for its bubble. */
export async function submitMessage(body: string) {
  await enterText('Message', body);
  await screen.findByDisplayValue(body);
  await pressButton('Send');
  await screen.findByText(body);
}

/** Returns the text of the rendered bubbles, oldest first. */
export function getMessageBodies() {
  return screen
    .queryAllByTestId('message-body')
    .map(element => element.props.children)
    .reverse();
}
