import { shared } from '@mendlane/domain/locales/en/shared';
import * as about from './about';
import * as account from './account';
import * as booking from './booking';
import * as common from './common';
import * as crash from './crash';
import * as deletion from './deletion';
import * as devices from './devices';
import * as faults from './faults';
import * as history from './history';
import * as mapView from './mapView';
import * as plans from './plans';
import * as photos from './photos';
import * as privacy from './privacy';
import * as repairs from './repairs';
import * as shops from './shops';
import * as shopSearch from './shopSearch';
import * as shopSettings from './shopSettings';
import * as staff from './staff';
import * as team from './team';
import * as thread from './thread';
import * as updates from './updates';
import * as work from './work';

export const en = {
  ...shared,
  ...about,
  ...account,
  ...booking,
  ...common,
  ...crash,
  ...deletion,
  ...devices,
  ...faults,
  ...history,
  ...mapView,
  ...plans,
  ...photos,
  ...privacy,
  ...repairs,
  ...shops,
  ...shopSearch,
  ...shopSettings,
  ...staff,
  ...team,
  ...thread,
  ...updates,
  ...work,
};
