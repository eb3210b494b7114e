import app from './app.js';
import background from './background.js';
import entry from './entry.js';
import install from './install.js';
import map from './map.js';
import problems from './problems.js';

export default { ...app, background, entry, install, map, problems };
