import Constants from 'expo-constants';

const address: unknown = Constants.expoConfig?.extra?.apiOrigin;
if (typeof address !== 'string' || !address.startsWith('https://')) {
  throw new Error('This app was built without an https:// address in EXPO_PUBLIC_API_URL.');
}

export const apiOrigin = address;
