const {withDangerousMod} = require('expo/config-plugins');
const {copyFile, mkdir} = require('node:fs/promises');
const {join} = require('node:path');

/** Puts the small icon where notifee looks for it by name. At 96 px it is 24 dp on the densest screens. */
module.exports = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      const {projectRoot, platformProjectRoot} = mod.modRequest;
      const folder = join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(folder, {recursive: true});
      await copyFile(
        join(projectRoot, 'assets/notification-icon.png'),
        join(folder, 'ic_notification.png'),
      );
      return mod;
    },
  ]);
