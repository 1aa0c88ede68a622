import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { setTimeZone } from '@test/timeZone';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(props) {
  setTimeZone('Pacific/Tongatapu');
  jest.useFakeTimers({ now: new Date('2027-02-01T12:00') });
  render(<TimePicker time="06:05" isNight={false} {...props} />);
  return DateTimePicker.mock.lastCall[0];
}

test('opens at the given local time', () => {
  expect(renderPicker({})).toMatchObject({ mode: 'time', value: new Date('2027-02-01T06:05') });
});

test('reports the picked local time as HH:mm', () => {
  const onChange = jest.fn();

  renderPicker({ onChange }).onValueChange({}, new Date('2027-02-01T00:07'));

  expect(onChange).toHaveBeenCalledWith('00:07');
});
