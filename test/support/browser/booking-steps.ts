import type { PhonePage } from './phone-page';

/** Loops like joined-up handwriting, as fractions of the pad's width and height. */
const SIGNATURE_POINTS = Array.from({ length: 72 }, (_, index) => {
  const progress = index / 71;
  const angle = progress * 11 * Math.PI;
  const amplitude = 0.025 + 0.09 * Math.cos(progress * 1.75 * Math.PI) ** 4;
  return {
    x: 0.16 + 0.68 * progress + 0.05 * Math.sin(angle),
    y: 0.58 - 0.04 * progress - amplitude * (1 - Math.cos(angle)),
  };
});

/** Opens a booking from the main tabs. `listName` is Active, Completed or Offline-pending. */
export async function openBooking(
  phone: PhonePage,
  reference = 'MP-48213',
  listName = 'Active',
) {
  await phone.openTab('Bookings');
  await phone.openTab(listName);
  await phone.pressButton(new RegExp(`^${reference}`));
  await phone.getControl('button', 'Scan document').waitFor();
}

/** Presses the milestone button, for example "Loaded", confirms, and waits until the milestone is stored. */
export async function recordMilestone(phone: PhonePage, label: string) {
  await phone.pressButton(label);
  await phone.pressButton('Confirm');
  await phone.getControl('button', label).waitFor({ state: 'detached' });
}

/** Draws one stroke with the mouse. `points` are fractions of the pad's width and height. */
export async function drawStroke(phone: PhonePage, points = SIGNATURE_POINTS) {
  const { mouse } = phone.page;
  const pad = await phone.getControl('img', 'Signature pad').boundingBox();
  for (const [index, { x, y }] of points.entries()) {
    await mouse.move(pad.x + x * pad.width, pad.y + y * pad.height);
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}

/** Takes a signature at the current delivery, and waits for the booking screen. */
export async function signForDelivery(
  phone: PhonePage,
  signerName = 'Sam Rowe',
) {
  await phone.pressButton('Take signature');
  await phone.enterText('Printed name', signerName);
  await drawStroke(phone);
  await phone.pressButton('Accept');
  await phone.getControl('button', 'Scan document').waitFor();
}
