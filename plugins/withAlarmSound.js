const {IOSConfig, withXcodeProject} = require('expo/config-plugins');
const {writeFile} = require('node:fs/promises');
const {join} = require('node:path');

const {alarmWav, NOTIFICATION_BARS} = require('./alarmSound');

/** Puts the long alarm into the iPhone app's bundle, where a notification looks for it by name. */
module.exports = config =>
  withXcodeProject(config, async mod => {
    const {platformProjectRoot, projectName} = mod.modRequest;
    const filepath = `${projectName}/timer_alarm.wav`;
    await writeFile(join(platformProjectRoot, filepath), alarmWav(NOTIFICATION_BARS));
    if (!mod.modResults.hasFile(filepath)) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName: projectName,
        isBuildFile: true,
        project: mod.modResults,
      });
    }
    return mod;
  });
