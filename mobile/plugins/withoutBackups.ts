import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)`;

/** The database and unsent photos are in Documents, which iOS copies to iCloud unless told not to. */
const withoutBackups: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'mendlane-without-backups',
      comment: '//',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return mod;
  });

export default withoutBackups;
