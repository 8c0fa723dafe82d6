const usualAddress = process.env.EXPO_PUBLIC_API_URL;

function launch(address, { isRelease }) {
  process.env.EXPO_PUBLIC_API_URL = address;
  Object.assign(globalThis, { __DEV__: !isRelease });
  let baseUrl;
  jest.isolateModules(() => ({ baseUrl } = jest.requireActual('./baseUrl')));
  return baseUrl;
}

afterEach(() => {
  process.env.EXPO_PUBLIC_API_URL = usualAddress;
  Object.assign(globalThis, { __DEV__: true });
});

test('a release build takes an https address', () => {
  expect(launch('https://credit.example/api/', { isRelease: true })).toBe('https://credit.example/api');
});

test.each(['http://credit.example/api', 'credit.example/api'])('a release build refuses %s', (address) => {
  expect(() => launch(address, { isRelease: true })).toThrow('needs an https address');
});

test('a development build takes plain HTTP', () => {
  expect(launch('http://127.0.0.1:3000/api', { isRelease: false })).toBe('http://127.0.0.1:3000/api');
});

test('no build starts without an address', () => {
  expect(() => launch('', { isRelease: false })).toThrow('Set EXPO_PUBLIC_API_URL');
});
