import { ActionSheetIOS, Platform } from 'react-native';
import { settle } from './renderData';
import { press } from './steps';

/** Picks whatever `device.photos.chosen` holds. */
export async function attachPhoto(source = 'Choose from your library') {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, choose) => choose(options.indexOf(source)));
  await press('Add a photo');
  if (Platform.OS === 'android') await press(source);
  await settle();
}
