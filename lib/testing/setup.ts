import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { setLanguage } from '@/lib/i18n';
import { resetDataLayer } from '@/lib/offline/testing/resetDataLayer';

// Timers are fake once the app is rendered, so a long wait costs nothing.
configure({ asyncUtilTimeout: 10_000 });

afterEach(async () => {
  await cleanupAsync();
  await setLanguage('en');
  await resetDataLayer();
  jest.useRealTimers();
});
