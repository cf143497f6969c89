import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_SIGNING = /(release \{[^}]*?)\n *signingConfig signingConfigs\.debug/;
const REFUSAL = `
gradle.taskGraph.whenReady { graph ->
    def releases = graph.allTasks.any { it.path ==~ /:app:(assemble|bundle|install|package)Release/ }
    def key = ['store.file', 'store.password', 'key.password', 'key.alias'].collect {
        project.findProperty('android.injected.signing.' + it)
    }
    if (releases && (!key.every() || key.last().equalsIgnoreCase('androiddebugkey'))) {
        throw new GradleException('A store build needs your upload key, not the debug key. See docs/phone-builds.md.')
    }
}
`;

/** The template signs a release with a key that everyone has. */
const withoutDebugKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    mod.modResults.contents =
      contents.replace(REFUSAL, '').replace(RELEASE_SIGNING, '$1') + REFUSAL;
    return mod;
  });

export default withoutDebugKey;
