import { installChromiumIfMissing } from './chromium.js';
import { installProgramsIfMissing } from './programs.js';

installChromiumIfMissing();
installProgramsIfMissing();
