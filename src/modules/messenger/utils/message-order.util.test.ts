import {
  buildMessage,
  getTimeAtMinute,
} from '../../../../test/support/builders';
import { sortNewestFirst } from './message-order.util';

const EARLIER = getTimeAtMinute(1);
const LATER = getTimeAtMinute(2);

it.each([
  {
    rule: 'orders by receivedAt before sentAt',
    older: { receivedAt: EARLIER, sentAt: LATER },
    newer: { receivedAt: LATER, sentAt: EARLIER },
  },
  {
    rule: 'orders the messages of one commit by sentAt',
    older: { id: 'b', receivedAt: LATER, sentAt: EARLIER },
    newer: { id: 'a', receivedAt: LATER, sentAt: LATER },
  },
  {
    rule: 'orders by id when both times are equal',
    older: { id: 'a', receivedAt: LATER },
    newer: { id: 'b', receivedAt: LATER },
  },
  {
    rule: 'treats a message without receivedAt as the newest',
    older: { receivedAt: LATER, sentAt: LATER },
    newer: { sentAt: EARLIER },
  },
  {
    rule: 'orders messages without receivedAt by sentAt',
    older: { id: 'b', sentAt: EARLIER },
    newer: { id: 'a', sentAt: LATER },
  },
])('sortNewestFirst $rule', ({ older, newer }) => {
  const expected = [buildMessage(newer), buildMessage(older)];

  expect(sortNewestFirst([...expected].reverse())).toEqual(expected);
});
