import { getPhoneUrl } from './phone-link.util';

it.each([
  ['0161 496 0732', 'tel:01614960732'],
  ['(020) 7946-0018', 'tel:02079460018'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['+33 1.99.00.12.34', 'tel:+33199001234'],
  ['0221 / 4710 123', 'tel:02214710123'],
  ['01632 960114 ext. 22', 'tel:01632960114'],
  ['01632 960114 / 07700 900123', 'tel:01632960114'],
  ['Mob: 07700 900123', 'tel:07700900123'],
  ['Gate 3: 07700 900123', 'tel:07700900123'],
  ['n/a', null],
  ['', null],
])('converts "%s" to %s', (contactPhone, expectedUrl) => {
  expect(getPhoneUrl(contactPhone)).toBe(expectedUrl);
});
