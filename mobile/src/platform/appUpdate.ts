import { Linking, Platform } from 'react-native';

export const updateSource: 'appStore' | 'googlePlay' | 'reload' =
  Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

const PLAY_PAGE = 'https://play.google.com/store/apps/details?id=app.mendlane';

export function getUpdate(appStoreId?: string | null): Promise<unknown> {
  const appStorePage = `itms-apps://apps.apple.com/${appStoreId ? `app/id${appStoreId}` : ''}`;
  return Linking.openURL(updateSource === 'appStore' ? appStorePage : PLAY_PAGE);
}
