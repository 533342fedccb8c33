module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest compiles to CommonJS and cannot evaluate import() by itself.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    // Bundles only the parts of Paper that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
