import { getMessagePreview } from './message-preview';

it('joins the lines of a message', () => {
  expect(getMessagePreview('Gate 3\n\nAsk for  Sam')).toBe(
    'Gate 3 Ask for Sam',
  );
});

it('keeps 140 characters whole', () => {
  expect(getMessagePreview('x'.repeat(140))).toBe('x'.repeat(140));
});

it('cuts a longer message between graphemes', () => {
  expect(getMessagePreview('🇬🇧'.repeat(141))).toBe(`${'🇬🇧'.repeat(140)}…`);
});
