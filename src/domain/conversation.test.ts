import {
  getConversationId,
  getParticipantId,
  getParticipantIds,
} from './conversation';

it('derives the same id for both participants', () => {
  expect(getConversationId('b', 'a')).toBe(getConversationId('a', 'b'));
});

it('sorts the participants by code unit, as the rules do', () => {
  expect(getConversationId('controller', 'Zed')).toBe('Zed_controller');
});

it('recovers the participants from an id', () => {
  expect(getParticipantIds('driver-1_driver-2')).toEqual([
    'driver-1',
    'driver-2',
  ]);
});

it("maps a driver's uid to itself", () => {
  expect(getParticipantId('controller_driver-1', 'driver-1')).toBe('driver-1');
});

it("maps a controller's uid to the shared participant id", () => {
  expect(getParticipantId('controller_driver-1', 'user-7')).toBe('controller');
});
