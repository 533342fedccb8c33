import { Asset } from 'expo-asset';

/**
 * In an Android release a bundled asset is a resource, not a file, until expo-asset has copied it out.
 *
 * @param {number} assetModule - the value of importing the asset
 * @returns {Promise<string>} a file URI
 */
export async function loadAssetFile(assetModule) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri;
}
