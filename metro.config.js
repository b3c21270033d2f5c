const {readdirSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// An inline require turns each use of an imported name into a call, and these modules run for every touch of a season.
const EAGER_DIRECTORIES = ['src/rules', 'src/stats'];

const eagerModulePaths = EAGER_DIRECTORIES.flatMap(directory =>
  readdirSync(path.join(__dirname, directory), {recursive: true}).map(
    fileName => path.join(__dirname, directory, fileName),
  ),
);
const blockList = Object.fromEntries(
  eagerModulePaths.map(modulePath => [modulePath, true]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {inlineRequires: {blockList}},
    }),
  },
});
