const configured = process.env.EXPO_PUBLIC_API_URL;
if (!configured) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, such as https://credit.example/api');
// iOS lets plain HTTP through to local hosts, which would send passwords and tokens in the clear.
if (!__DEV__ && !/^https:\/\//i.test(configured)) {
  throw new Error(`A release build needs an https address in EXPO_PUBLIC_API_URL, not ${configured}`);
}

export const baseUrl = configured.replace(/\/+$/, '');
