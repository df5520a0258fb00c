import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so that start-up runs only what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

export default config;
