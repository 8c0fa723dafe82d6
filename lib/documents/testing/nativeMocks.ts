// Jest stand-ins for the native modules under documents.

jest.mock('expo-file-system', () => jest.requireActual('./memoryFiles'));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => {
    const { File, Paths } = jest.requireMock('expo-file-system');
    const file = new File(Paths.cache, 'printed.pdf');
    file.write('%PDF-printed %%EOF');
    return { uri: file.uri, numberOfPages: 1, base64: btoa(await file.text()) };
  }),
}));

jest.mock('react-native-pdf', () => {
  const { createElement } = jest.requireActual('react');
  return { __esModule: true, default: (props) => createElement('Pdf', { ...props, testID: 'pdf' }) };
});
