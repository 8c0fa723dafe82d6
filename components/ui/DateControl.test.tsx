import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dayOfLocalDate, localDateOf } from '@/lib/i18n/localDate';
import { DateControl } from './DateControl';

jest.mock('@/hooks/data', () => ({ useToday: () => '2027-03-10' }));
jest.mock('@/hooks/useFormat', () => ({ useFormat: () => ({ day: String }) }));

const isIos = Platform.OS === 'ios';

const picker = () =>
  isIos ? screen.UNSAFE_getByType('DateTimePicker').props : DateTimePickerAndroid.open.mock.lastCall[0];

function open(props) {
  const onChange = jest.fn();
  render(<DateControl label="Day" invalid={false} onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button'));
  return onChange;
}

test('a month can be chosen, and then a day in it', () => {
  const onChange = open({ value: '2027-03-10' });
  act(() => picker().onValueChange({}, localDateOf('2027-05-10')));
  act(() => picker().onValueChange({}, localDateOf('2027-05-21')));
  expect(onChange.mock.calls).toEqual([['2027-05-10'], ['2027-05-21']]);
});

test.each([
  [{ value: null, min: '2027-03-11' }, '2027-03-11'],
  [{ value: '2027-03-01', min: '2027-03-10' }, '2027-03-10'],
  [{ value: '2027-04-01', max: '2027-03-10' }, '2027-03-10'],
])('with %j it opens on %s, which iOS takes as chosen', (props, day) => {
  const onChange = open(props);
  expect(dayOfLocalDate(picker().value)).toBe(day);
  expect(onChange.mock.calls).toEqual(isIos ? [[day]] : []);
});

test('limits that cross never reach the picker', () => {
  open({ value: '2027-03-10', min: '2027-03-11', max: '2027-03-10' });
  expect([picker().minimumDate, picker().maximumDate].map(dayOfLocalDate)).toEqual(['2027-03-11', '2027-03-11']);
});
