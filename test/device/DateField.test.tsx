import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DateField from '@/device/DateField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 4, 1);

function renderField(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const onChange = jest.fn();
  render(<DateField accessibilityLabel="From date" value={new Date(2027, 4, 8)} onChange={onChange} />);
  return onChange;
}

it('reports the date from the inline picker on iOS', () => {
  const onChange = renderField('ios');

  fireEvent(screen.getByLabelText('From date'), 'valueChange', {}, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

it('reports the date from the dialog on Android', () => {
  const onChange = renderField('android');
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, PICKED_DATE));

  fireEvent.press(screen.getByRole('button', { name: 'From date, 8 May 2027' }));

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
