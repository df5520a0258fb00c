export { CrashNotice as default } from './ErrorBoundary.js';
