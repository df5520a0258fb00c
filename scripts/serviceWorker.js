// Adds a service worker to every web export. It is a step of Metro's, so that a plain
// `expo export` gives an app that works offline, with no command to run afterwards.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FILE_NAME = 'service-worker.js';

/** `urls` are the bundler's files, whose names change whenever their contents do. */
const serviceWorkerFor = async (urls) => {
  const { generateSW } = await import('workbox-build');
  const release = [await readFile('public/index.html', 'utf8'), ...urls].join('\n');
  const folder = await mkdtemp(join(tmpdir(), 'service-worker-'));
  try {
    const swDest = join(folder, FILE_NAME);
    await generateSW({
      swDest,
      inlineWorkboxRuntime: true,
      sourcemap: false,
      globDirectory: 'public',
      globPatterns: ['**/*'],
      globIgnores: ['index.html'],
      // Expo writes these two after the bundler has finished.
      templatedURLs: { 'index.html': release, 'favicon.ico': release },
      additionalManifestEntries: urls.map((url) => ({ url, revision: null })),
      // Every address is the one page.
      ignoreURLParametersMatching: [/./],
      // The first release takes charge at once. A later one waits until the app has been closed,
      // because an open page may still need the files of its own release.
      clientsClaim: true,
      skipWaiting: false,
    });
    return await readFile(swDest, 'utf8');
  } finally {
    await rm(folder, { recursive: true });
  }
};

/** Wraps Expo's `serializer.customSerializer`, which gives `{ artifacts, assets }` in an export. */
export const withServiceWorker = (serialize) => async (entryPoint, preModules, graph, options) => {
  const bundle = await serialize(entryPoint, preModules, graph, options);
  if (graph.transformOptions.platform !== 'web' || !bundle.artifacts) return bundle;

  const scripts = bundle.artifacts.filter(({ type }) => type === 'js');
  const fonts = bundle.assets.filter(({ type }) => type === 'ttf');
  const source = await serviceWorkerFor([
    ...scripts.map(({ filename }) => filename),
    ...fonts.map(({ httpServerLocation, name }) => `${httpServerLocation}/${name}.ttf`),
  ]);
  const worker = { filename: FILE_NAME, type: 'worker', metadata: {}, source };
  return { ...bundle, artifacts: [...bundle.artifacts, worker] };
};
