import { installDependencies } from './install.js';

const steps = ['install', 'app', 'house', 'command'];

/** Brings the named steps up to date, in order. Each does nothing when nothing has changed. */
export async function bringUpToDate(names = steps) {
  for (const name of names) {
    if (!steps.includes(name))
      throw new Error(`There is no step "${name}". Choose from: ${steps.join(', ')}.`);
    if (name === 'install') {
      await installDependencies();
    } else {
      // Loaded this late because they need what the install brings.
      const { buildWhenStale } = await import('./when-stale.js');
      const { default: target } = await import(`./${name}.js`);
      await buildWhenStale(name, target);
    }
  }
}

/** For entry points: a failure ends the process with one line. */
export async function bringUpToDateOrExit(names) {
  try {
    await bringUpToDate(names);
  } catch (error) {
    console.error(error.message.split('\n')[0]);
    process.exit(1);
  }
}
