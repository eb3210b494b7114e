import app from './app.js';
import background from './background.js';
import entry from './entry.js';
import hours from './hours.js';
import install from './install.js';
import map from './map.js';
import problems from './problems.js';
import stop from './stop.js';

export default { ...app, ...stop, background, entry, hours, install, map, problems };
