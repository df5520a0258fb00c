// Playwright's launch options for the system's Chromium, so that no browser has to be downloaded.
import { accessSync, constants, statSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser'];

const HOW_TO_INSTALL =
  'Install Chromium (Debian: `sudo apt install chromium`), or set CHROMIUM to the full path of ' +
  'a Chromium or Chrome executable.';

const isExecutable = (path) => {
  try {
    accessSync(path, constants.X_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
};

const findChromium = ({ CHROMIUM, PATH = '' }) => {
  if (CHROMIUM) {
    if (isExecutable(CHROMIUM)) return CHROMIUM;
    throw new Error(`CHROMIUM is "${CHROMIUM}", which is not an executable. ${HOW_TO_INSTALL}`);
  }
  const folders = PATH.split(delimiter).filter(Boolean);
  const candidates = COMMAND_NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = candidates.find(isExecutable);
  if (!found) throw new Error(`No chromium was found on PATH. ${HOW_TO_INSTALL}`);
  return found;
};

export const chromiumOptions = {
  executablePath: findChromium(process.env),
  // Software rendering draws alike on every machine; the rest stops the browser's own traffic.
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
