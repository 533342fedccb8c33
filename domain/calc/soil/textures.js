/** The texture classes that the indicators distinguish, with the labels of the Corps' automated sheet. */
export const TEXTURE_CLASS_LABELS = {
  loamy_clayey: 'Loamy/Clayey',
  sandy: 'Sandy',
  mucky_loamy_clayey: 'Mucky Loam/Clay',
  mucky_sandy: 'Mucky Sand',
  muck: 'Muck',
  mucky_peat: 'Mucky Peat',
  peat: 'Peat',
  marl: 'Marl',
};

export const TEXTURE_CLASSES = Object.keys(TEXTURE_CLASS_LABELS);

/** USDA textures by class. The manual does not classify very fine sand, so it is in neither list. */
export const USDA_TEXTURES = {
  loamy_clayey: [
    'silt loam',
    'loam',
    'sandy loam',
    'clay loam',
    'silty clay loam',
    'sandy clay loam',
    'clay',
    'silty clay',
    'sandy clay',
    'silt',
    'fine sandy loam',
    'very fine sandy loam',
    'coarse sandy loam',
    'loamy very fine sand',
  ],
  sandy: ['sand', 'loamy sand', 'fine sand', 'loamy fine sand', 'coarse sand', 'loamy coarse sand'],
};

/** @typedef {{label: string, classes: string[]}} TextureRule */

export const SANDY = { label: 'a sandy texture', classes: ['sandy', 'mucky_sandy'] };
export const LOAMY = { label: 'a loamy or clayey texture', classes: ['loamy_clayey', 'mucky_loamy_clayey'] };
export const SANDY_OR_LOAMY = { label: 'sand, loam or clay', classes: [...SANDY.classes, ...LOAMY.classes] };
export const MARL = { label: 'marl', classes: ['marl'] };
export const MINERAL = { label: 'mineral soil', classes: [...SANDY_OR_LOAMY.classes, ...MARL.classes] };
export const MUCKY_SANDY = { label: 'mucky sand', classes: ['mucky_sandy'] };
export const MUCKY_LOAMY = { label: 'mucky loam or clay', classes: ['mucky_loamy_clayey'] };
export const MUCKY_MINERAL = {
  label: 'a mucky mineral texture',
  classes: [...MUCKY_SANDY.classes, ...MUCKY_LOAMY.classes],
};
export const MUCK = { label: 'muck', classes: ['muck'] };
export const PEAT = { label: 'peat or mucky peat', classes: ['mucky_peat', 'peat'] };
export const ORGANIC = { label: 'muck, mucky peat or peat', classes: [...MUCK.classes, ...PEAT.classes] };

/**
 * @param {{textureClass: string|null}} layer
 * @param {TextureRule} textureRule
 * @returns {boolean} false when the layer has no texture class
 */
export function hasTexture(layer, textureRule) {
  return textureRule.classes.includes(layer.textureClass);
}

/**
 * @param {{textureClass?: *, textureText?: *}} row
 * @returns {string|null} `textureClass` if valid, otherwise the class of the USDA texture in `textureText`
 */
export function readTextureClass({ textureClass, textureText }) {
  if (TEXTURE_CLASSES.includes(textureClass)) return textureClass;
  if (typeof textureText !== 'string') return null;

  const textureName = textureText.trim().toLowerCase();
  const isNamed = (name) =>
    TEXTURE_CLASS_LABELS[name].toLowerCase() === textureName || USDA_TEXTURES[name]?.includes(textureName);
  return TEXTURE_CLASSES.find(isNamed) ?? null;
}
