// npm runs `prepare` after every install in a checkout, and also when it makes the package, for `npm pack` or
// for an install from a git address. Only the package needs the build.
import { sep } from 'node:path';
import { bringUpToDateOrExit } from './build/index.js';
import { root } from './build/run.js';

const { npm_command: command, npm_package_resolved: source, INIT_CWD: startedIn = root } = process.env;
const installingElsewhere = source !== undefined && !(startedIn + sep).startsWith(root);

if (command === 'pack' || command === 'publish' || installingElsewhere) await bringUpToDateOrExit();
