import {
  CONTROLLER_PARTICIPANT_ID,
  getConversationId,
} from '../../src/domain/conversation';
import {
  createMessageWrite,
  createReadReceiptWrite,
} from '../controller/message-writes';
import type { UserSession } from '../emulators/user-session';

type Sender = Omit<UserSession, 'app'>;

type SampleMessage = [sender: Sender, body: string];

export async function seedConversations(
  controller: Sender,
  alex: Sender,
  marta: Sender,
): Promise<void> {
  await seedThread(getConversationId(alex.userId, marta.userId), [
    [alex, 'Have you been to Calder in Derby? Where do they unload?'],
    [marta, 'Round the back, second shutter. Ring the bell and ask for Dev.'],
    [alex, 'Thanks, that saves me a lap of the estate.'],
  ]);
  await seedThread(getConversationId(CONTROLLER_PARTICIPANT_ID, marta.userId), [
    [controller, 'Köln needs the signed CMR for MP-48225, please.'],
    [marta, 'Will do. On site now, two vans ahead of me.'],
  ]);
  await seedThread(getConversationId(CONTROLLER_PARTICIPANT_ID, alex.userId), [
    [controller, 'MP-48213 is ready at Harwood. Ask for Priya.'],
    [alex, 'Loaded and on my way to Derby.'],
    [
      controller,
      'Thanks. I’ve offered you a gearbox out of Manchester for afterwards. Can you take it?',
    ],
  ]);
}

/** Each sender has read the messages before their own, so only the last one is unread. */
async function seedThread(
  conversationId: string,
  messages: readonly SampleMessage[],
): Promise<void> {
  for (const [sender, body] of messages) {
    await sender.database.commitWrites([
      createReadReceiptWrite(sender.userId, conversationId, new Date()),
      createMessageWrite(sender, conversationId, body),
    ]);
  }
}
