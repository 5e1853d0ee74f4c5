const { withAppBuildGradle } = require('expo/config-plugins');

const MARK_RELEASE = `
// app.config.js checks the settings of a release, and knows one by Xcode's variable.
gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:preReleaseBuild')) {
        graph.allTasks.findAll { it.name == 'createExpoConfig' }*.environment('CONFIGURATION', 'Release')
    }
}
`;

/** expo-constants embeds the settings during the native build, in Gradle's `createExpoConfig`. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(MARK_RELEASE)) {
      gradle.modResults.contents += MARK_RELEASE;
    }
    return gradle;
  });
