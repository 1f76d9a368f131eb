import type { PhonePage } from './phone-page';

export async function openControllerThread(phone: PhonePage) {
  await phone.openTab('Messages');
  await phone.pressButton(/^Controller/);
}

export async function sendMessage(phone: PhonePage, body: string) {
  await phone.enterText('Message', body);
  await phone.pressButton('Send');
}
