import { getDefaultConfig } from 'expo/metro-config.js';
import { finishingWebExports } from './scripts/webExport.js';

const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so that start-up runs only what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.serializer.customSerializer = finishingWebExports(config.serializer.customSerializer);

export default config;
