import { useLayerPrefetch } from '../hooks/useLayerCache.js';

/** Keeps map layers on the phone whichever screen is open. Mounted once while a user is signed in. */
export default function LayerPrefetcher() {
  useLayerPrefetch();
  return null;
}
