const { readFile, rm, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

/** Swaps the empty receiver that react-native-android-widget generates for one that records when a tap happened. */
module.exports = (config, { widgetName }) =>
  withFinalizedMod(config, [
    'android',
    async (mod) => {
      const receiverPackage = `${mod.android.package}.widget`;
      const folder = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...receiverPackage.split('.'),
      );
      const source = await readFile(path.join(__dirname, `${widgetName}.kt`), 'utf8');
      await rm(path.join(folder, `${widgetName}.java`));
      await writeFile(
        path.join(folder, `${widgetName}.kt`),
        source.replace(/^package .*/, `package ${receiverPackage}`),
      );
      return mod;
    },
  ]);
