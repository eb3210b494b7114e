import app from '../../../app.json';

// Gradle and Xcode refuse such a release too; this catches a bundle made any other way.
if (!__DEV__ && !app.serverUrl.startsWith('https://')) {
  throw new Error(`A release needs an https:// serverUrl in app.json, not "${app.serverUrl}".`);
}

export const serverUrl = app.serverUrl.replace(/\/+$/, '');
