import { getNextRevision } from './revision';

it('follows the clock when the current revision is unknown', () => {
  expect(getNextRevision(0, new Date(5000))).toBe(5000);
});

it.each([5000, 1000])(
  'passes the server’s lapse of revision 5000 when the clock reads %d ms',
  timeMs => {
    expect(getNextRevision(5000, new Date(timeMs))).toBe(5002);
  },
);
