import type { PhonePage } from './phone-page';

/** Opens the camera with the button `buttonName`, and saves one shot. */
export async function addPhoto(phone: PhonePage, buttonName = 'Photo') {
  await phone.pressButton(buttonName);
  await phone.pressButton('Shutter');
  await phone.getControl('button', /^Review 1 photo/).waitFor();
  await phone.pressButton('Done');
}

/** Records a refusal at the current delivery, and waits for the booking screen. */
export async function refuseDelivery(phone: PhonePage) {
  await phone.pressButton('Refused / unavailable');
  await addPhoto(phone, 'Take a photo');
  await phone.getControl('radio', 'Gate closed').click();
  await phone.pressButton('Record refusal');
  await phone.pressButton('Confirm refusal');
  await phone.getControl('button', 'Scan document').waitFor();
}
