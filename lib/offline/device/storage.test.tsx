import { readValues } from '../store/shelves';

function multiGet(keys, done) {
  if (keys.includes('damaged')) return done([{ message: 'Row too big to fit into CursorWindow' }]);
  const pairs = keys.map((key) => [key, key === 'absent' ? null : `value of ${key}`]);
  return done(null, pairs);
}

// The library's own JavaScript runs here, over a native side that cannot read one row.
let storage;
jest.isolateModules(() => {
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = { multiGet };
  jest.dontMock('@react-native-async-storage/async-storage');
  ({ storage } = jest.requireActual('./storage'));
});

test('an unreadable row does not take its neighbours with it', async () => {
  const values = await readValues(storage, ['first', 'damaged', 'absent', 'last']);
  expect(Object.fromEntries(values)).toEqual({ first: 'value of first', damaged: '', last: 'value of last' });
});

test('writing nothing succeeds', async () => {
  await expect(storage.multiSet([])).resolves.toBeUndefined();
});
