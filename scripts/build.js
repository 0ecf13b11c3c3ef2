// node scripts/build.js [install] [app] [house] [command]: with no step named, all of them.
import { bringUpToDateOrExit } from './build/index.js';

const names = process.argv.slice(2);
await bringUpToDateOrExit(names.length > 0 ? names : undefined);
