module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest compiles to CommonJS and cannot evaluate import() by itself.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
