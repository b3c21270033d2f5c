module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {root: ['./src'], extensions: ['.ts', '.tsx']}],
    // zod uses `export * as`, which the preset leaves untransformed.
    '@babel/plugin-transform-export-namespace-from',
  ],
  env: {
    // Jest runs CommonJS; Metro and Vite handle import() themselves.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
