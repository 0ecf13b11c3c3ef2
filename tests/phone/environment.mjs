import { TestEnvironment } from 'jest-environment-node';
import { tsImport } from 'tsx/esm/api';

let loaded;

/** The server, locks and bridges run in Node proper, beside the sandbox that plays the phone. */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    const { startOutside } = await (loaded ??= tsImport('./outside.ts', import.meta.url));
    this.global.outside = await startOutside();
  }

  async teardown() {
    await this.global.outside.close();
    await super.teardown();
  }
}
