import { screen } from '@testing-library/react-native';
import { enterText, openTab, pressButton } from './interactions';
import { createTestPhone } from './test-phone';
import type { TestDriver } from './test-server';

const SEARCH_LABELS = { From: 'Where from?', To: 'Where to?' };

/** Signs in on a new phone, opens the Journeys tab and returns the phone. */
export async function openJourneysTab(driver: TestDriver) {
  const phone = createTestPhone();
  await phone.signIn(driver);
  await openTab('Journeys');
  await screen.findByRole('heading', { name: 'Journeys' });
  return phone;
}

/** Opens the search of a place field, types `query` and presses the row named `rowName`. */
export async function choosePlace(
  fieldLabel: keyof typeof SEARCH_LABELS,
  query: string,
  rowName: string | RegExp,
) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await enterText(SEARCH_LABELS[fieldLabel], query);
  await pressButton(rowName);
}
