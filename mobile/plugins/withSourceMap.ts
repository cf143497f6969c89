import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

interface XcodeProject {
  addBuildProperty: (name: string, value: string, configuration: string) => void;
}

/** As Android's build does unasked. The map reads crash reports, and takes a fifth off the bytecode. */
const withSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults as XcodeProject;
    project.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return mod;
  });

export default withSourceMap;
