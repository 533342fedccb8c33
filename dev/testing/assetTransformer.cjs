/** Makes importing a bundled file give its path under Jest, so that the fake `loadAssetFile` can read it. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
