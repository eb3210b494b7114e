export { holdsBusiness, openDataFolder } from '../db/dataFolder.js';
