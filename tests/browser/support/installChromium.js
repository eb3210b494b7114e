import { installChromiumIfMissing } from './chromium.js';

installChromiumIfMissing();
