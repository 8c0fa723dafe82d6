import { dialableNumber } from './dialler';

test.each([
  ['+1 (202) 555-0142', '+12025550142'],
  ['(020) 7946.0018', '02079460018'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['Home: 0712 345 678 / 0722 000 111', '0712345678'],
  ['202 555 0142 ext. 12', '2025550142'],
  ['202 555 0142,,9#', '2025550142'],
  ['none', null],
  [null, null],
])('the phone %s is dialled as %s', (phone, number) => {
  expect(dialableNumber(phone)).toBe(number);
});
