const { withAppBuildGradle } = require('expo/config-plugins');

const GRADLE_CHECK = `
tasks.configureEach { task ->
    if (task.name == 'preReleaseBuild') {
        task.doFirst {
            throw new GradleException('GOOGLE_MAPS_ANDROID_API_KEY is not set, and a release cannot show its map without it. Set it, then run "npx expo prebuild --clean".')
        }
    }
}
`;

/**
 * Makes Gradle refuse release builds, on EAS and locally, for a project without a map key.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(GRADLE_CHECK)) modResults.contents += GRADLE_CHECK;
    return gradleConfig;
  });
