const address = process.env.EXPO_PUBLIC_API_URL;
if (!address?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of your Mendlane server.');
}

export const apiOrigin = new URL(address).origin;
