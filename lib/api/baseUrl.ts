const configured = process.env.EXPO_PUBLIC_API_URL;
if (!configured) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, such as https://credit.example/api');

export const baseUrl = configured.replace(/\/+$/, '');
