import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_STOP_COUNT } from '../../src/domain/booking';
import { launchIntoBooking, recordMilestone } from '../support/booking-steps';
import { buildDeliveryStop, buildStop } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { THREE_STOPS } from '../support/booking-fixtures';
import { setUpTestServer } from '../support/test-server';
import { switchTrackingOn } from '../support/tracking-steps';
import { waitUntil } from '../support/wait-until';

const server = setUpTestServer();

describe('milestones', () => {
  it('records one milestone for double taps', async () => {
    const { phone } = await launchIntoBooking(server);
    phone.network.setMode('offline');

    for (const label of ['On Site (pickup)', 'Confirm']) {
      const button = await screen.findByLabelText(label);
      act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
      });
    }

    await screen.findByLabelText('Loaded');
    expect(phone.session.queue.getEntries()).toHaveLength(1);
    expect(screen.queryByText('Confirm')).toBeNull();
  });

  it('records nothing without the confirmation', async () => {
    const { phone } = await launchIntoBooking(server);
    phone.network.setMode('offline');

    await pressButton('On Site (pickup)');
    await screen.findByText('On Site (pickup) at Harwood Components?');
    await pressButton('Cancel');
    await phone.session.queue.enqueue(() => []);

    expect(phone.session.queue.getEntries()).toEqual([]);
  });

  it('gives haptic feedback', async () => {
    const { phone } = await launchIntoBooking(server);

    await recordMilestone('On Site (pickup)');

    expect(phone.haptics.playEffect).toHaveBeenCalledWith('success');
  });

  it('shows the time on site', async () => {
    await launchIntoBooking(server, 1);

    expect(screen.getByText(/^1\d min on site$/)).toBeVisible();
  });

  it('marks a milestone that the server refuses, and offers Retry', async () => {
    const { booking } = await launchIntoBooking(server);
    await server.database.commitWrites([
      {
        path: `bookings/${booking.id}`,
        fields: { stopKinds: { 'pickup-1': 'delivery' } },
      },
    ]);

    await recordMilestone('On Site (pickup)');

    expect(await screen.findByText('Failed')).toBeVisible();
    expect(screen.getByLabelText('Retry On Site (pickup)')).toBeVisible();
  });

  it('keeps the chosen delivery across a restart', async () => {
    const { phone } = await launchIntoBooking(server, 2, {
      stops: THREE_STOPS,
    });
    await pressButton('Wyvern Events');
    await pressButton('Deliver here next');
    await screen.findByText('Stop 3 of 3');

    await phone.restartApp();
    await phone.services.auth.getUserId();
    await pressButton('Resume');
    await pressButton('On Site (delivery)');

    expect(
      await screen.findByText('On Site (delivery) at Wyvern Events?'),
    ).toBeVisible();
  });

  it('collapses the earlier stops of a 50-stop booking', async () => {
    const deliveries = Array.from({ length: MAX_STOP_COUNT - 1 }, (_, index) =>
      buildDeliveryStop({ id: `delivery-${index}` }),
    );
    await launchIntoBooking(server, 6, { stops: [buildStop(), ...deliveries] });
    expect(screen.queryByText('Harwood Components')).toBeNull();

    await pressButton('Show 2 earlier stops');

    expect(screen.getByText('Harwood Components')).toBeVisible();
  });
});

describe('messaging the controller', () => {
  it.each([
    [['Message controller'], 'MP-48213:'],
    [['Can’t collect'], 'MP-48213: I can’t collect from Harwood Components.'],
    [
      ['On Site (pickup)', 'Message controller'],
      'MP-48213: I recorded On Site (pickup) at Harwood Components by mistake.',
    ],
  ])('drafts a message after pressing %j', async (labels, expectedDraft) => {
    await launchIntoBooking(server, 1);

    for (const label of labels) {
      await pressButton(label);
    }

    expect(await screen.findByDisplayValue(expectedDraft)).toBeVisible();
  });
});

describe('reaching a stop', () => {
  it('opens the system maps app if the chosen app is not installed', async () => {
    const { phone, driver } = await launchIntoBooking(server);
    phone.links.missingSchemes = ['waze'];
    await server.database.commitWrites([
      {
        path: `drivers/${driver.driverId}`,
        fields: { preferredNavApp: 'waze' },
      },
    ]);
    await waitUntil(() =>
      expect(phone.session.getDriver().preferredNavApp).toBe('waze'),
    );
    const openURL = jest.spyOn(phone.links, 'openURL');

    await pressButton('Navigate');

    const query = encodeURIComponent(buildStop().address);
    await waitUntil(() =>
      expect(openURL.mock.calls.flat()).toEqual([
        `waze://?q=${query}&navigate=yes`,
        `maps://?daddr=${query}&dirflg=d`,
      ]),
    );
  });

  it('calls the contact', async () => {
    const { phone } = await launchIntoBooking(server);

    await pressButton('Call Priya Nair');

    await waitUntil(() =>
      expect(phone.links.openedUrls).toEqual(['tel:01632960114']),
    );
  });

  it('shows the driver’s position on the map', async () => {
    await launchIntoBooking(server, 2);
    await pressButton('Back');
    await openTab('Home');
    await switchTrackingOn();

    await pressButton('Resume');

    await waitUntil(() =>
      expect(screen.getByTestId('map').props.markers).toMatchObject([
        { kind: 'destination', lat: 53.466 },
        { kind: 'driver' },
      ]),
    );
  });

  it('falls back to the address and Navigate if the map fails', async () => {
    await launchIntoBooking(server);

    fireEvent(screen.getByTestId('map'), 'failure');

    expect(screen.getByText('Map unavailable')).toBeVisible();
    expect(screen.getByText(buildStop().address)).toBeVisible();
    expect(screen.getByLabelText('Navigate')).toBeVisible();
  });
});
