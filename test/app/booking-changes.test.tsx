import { screen } from '@testing-library/react-native';
import { milestoneEventCollection } from '../../src/domain/milestone';
import { formatMoment } from '../../src/shared/utils/date-format.util';
import { launchIntoBooking, signForDelivery } from '../support/booking-steps';
import { openTab, pressButton } from '../support/interactions';
import { THREE_STOPS } from '../support/booking-fixtures';
import { createTestPhone } from '../support/test-phone';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

describe('the open booking', () => {
  it('shows the controller’s edit', async () => {
    const { driver, booking } = await launchIntoBooking(server, 2);

    await server.offerBooking(driver, {
      id: booking.id,
      specialInstructions: 'Use gate 5.',
      stops: THREE_STOPS,
    });

    expect(await screen.findByText('Use gate 5.')).toBeVisible();
    expect(screen.getByText('Stop 2 of 3')).toBeVisible();
  });

  it('loses its milestone action when it is cancelled', async () => {
    const { booking } = await launchIntoBooking(server);

    await server.controller.cancelBooking({ bookingId: booking.id });

    expect(await screen.findByText('Cancelled')).toBeVisible();
    expect(screen.queryByText('On Site (pickup)')).toBeNull();
  });
});

describe('a cancellation while the driver is offline', () => {
  async function cancelAfterOfflineDelivery() {
    const { phone, booking } = await launchIntoBooking(server, 3);
    phone.network.setMode('offline');
    await signForDelivery();
    await server.controller.cancelBooking({ bookingId: booking.id });
    phone.network.setMode('online');
    await screen.findByText('POD · Northgate Motors');
    return phone;
  }

  it('keeps the signature viewable', async () => {
    await cancelAfterOfflineDelivery();

    expect(await screen.findByLabelText('Signature of Sam Rowe')).toBeVisible();
    expect(screen.queryByText('Delivered')).toBeNull();
  });

  it('lists the discarded milestones with their times on Home', async () => {
    const phone = await cancelAfterOfflineDelivery();
    const [event] = phone.session.records.getRecords(milestoneEventCollection);

    await pressButton('Back');
    await openTab('Home');

    expect(screen.getByText('POD · Northgate Motors')).toBeVisible();
    expect(
      screen.getByText(formatMoment(event.occurredAt, new Date())),
    ).toBeVisible();
  });

  it('does not repeat a dismissed notice after a restart', async () => {
    const phone = await cancelAfterOfflineDelivery();
    await pressButton('Back');
    await openTab('Home');
    await pressButton('Got it');

    await phone.restartApp();

    await screen.findByText('No next stop');
    expect(screen.queryByText('MP-48213 was cancelled')).toBeNull();
  });
});

describe('a notice for a booking that is not on the phone', () => {
  async function signInOffline() {
    const driver = await server.registerDriver();
    const phone = createTestPhone();
    await phone.signIn(driver);
    await screen.findByText('No next stop');
    phone.network.setMode('offline');
    return { driver, phone };
  }

  function pressNotice(phone, targetId) {
    phone.push.system.pressNotification({ type: 'booking_offered', targetId });
  }

  it('opens the booking once there is signal', async () => {
    const { driver, phone } = await signInOffline();
    const booking = await server.offerBooking(driver);
    pressNotice(phone, booking.id);
    await screen.findByText('Not downloaded yet');

    phone.network.setMode('online');

    expect(await screen.findByText('Can you take this booking?')).toBeVisible();
  });

  it('says so if the booking does not exist', async () => {
    const { phone } = await signInOffline();
    pressNotice(phone, 'unknown');

    phone.network.setMode('online');

    expect(await screen.findByText('Booking not found')).toBeVisible();
  });
});
