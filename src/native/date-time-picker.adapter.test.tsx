import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setAppState } from '../../test/support/app-state';
import { NativeDateTimePicker } from './date-time-picker.adapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date(2027, 0, 8, 14, 0);
const CHOSEN_VALUE = new Date(2027, 0, 11, 6, 30);
const props = {
  mode: 'time' as const,
  title: 'Departure time',
  initialValue: INITIAL_VALUE,
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<NativeDateTimePicker {...props} />);
  });

  it('opens a 24-hour dialog at the initial value', () => {
    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'time', value: INITIAL_VALUE, is24Hour: true }],
    ]);
  });

  it('does not reopen the dialog on a render', () => {
    screen.rerender(<NativeDateTimePicker {...props} onConfirm={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('confirms the chosen value', () => {
    openDialog.mock.calls[0][0].onValueChange(null, CHOSEN_VALUE);

    expect(props.onConfirm).toHaveBeenCalledWith(CHOSEN_VALUE);
  });

  it('closes the dialog when it unmounts', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  function changeValue(value: Date) {
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      null,
      value,
    );
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('confirms the chosen value on Done', () => {
    render(<NativeDateTimePicker {...props} />);
    changeValue(CHOSEN_VALUE);

    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm.mock.calls).toEqual([[CHOSEN_VALUE]]);
  });

  it('discards the chosen value on Cancel', () => {
    render(<NativeDateTimePicker {...props} />);
    changeValue(CHOSEN_VALUE);

    fireEvent.press(screen.getByText('Cancel'));

    expect(props.onDismiss).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it('closes when the app leaves the foreground', () => {
    render(<NativeDateTimePicker {...props} />);

    setAppState('inactive');

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('confirms minimumDate in place of an earlier initial value', () => {
    render(
      <NativeDateTimePicker
        {...props}
        mode="date"
        minimumDate={CHOSEN_VALUE}
      />,
    );

    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith(CHOSEN_VALUE);
  });
});
