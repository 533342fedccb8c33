// Large: load this module with `await import()`.
import plantList from '../assets/generated/plants/plants.json' with { type: 'json' };
import { createPlantCatalog } from './plantCatalog.js';

export const plantCatalog = createPlantCatalog(plantList);
