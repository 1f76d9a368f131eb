import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ServicesContext } from '../../context/services.context';
import { ErrorBoundary } from './error-boundary.component';

const services = {
  logger: { logError: jest.fn() },
  hideSplashScreen: jest.fn(),
};
const renderError = new Error('Rendering failed');
let shouldThrow;

function FailingScreen() {
  if (shouldThrow) {
    throw renderError;
  }
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  // React prints every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  render(
    <ServicesContext value={services}>
      <ErrorBoundary>
        <FailingScreen />
      </ErrorBoundary>
    </ServicesContext>,
  );
  consoleError.mockRestore();
});

it('tells the driver that saved work is safe', () => {
  expect(
    screen.getByText('Your saved work is safe on this phone.'),
  ).toBeVisible();
});

it('logs the error', () => {
  expect(services.logger.logError).toHaveBeenCalledWith(
    expect.any(String),
    renderError,
  );
});

it('renders the children again on "Try again"', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
