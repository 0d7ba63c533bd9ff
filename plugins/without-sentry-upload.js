const { withAppBuildGradle, withPlugins, withXcodeProject } = require('expo/config-plugins');

const GRADLE_SWITCH = 'project.ext.shouldSentryAutoUploadGeneral = { -> false }';

const withXcodeSwitch = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SENTRY_DISABLE_AUTO_UPLOAD', 'true');
    return mod;
  });

const withGradleSwitch = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE_SWITCH)) {
      mod.modResults.contents += `\n${GRADLE_SWITCH}\n`;
    }
    return mod;
  });

/** Sentry's build steps fail a release build that has no token, so without one they are skipped. */
module.exports = (config) =>
  process.env.SENTRY_AUTH_TOKEN ? config : withPlugins(config, [withXcodeSwitch, withGradleSwitch]);
