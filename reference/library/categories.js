/** The library's categories, in display order. */
export const CATEGORIES = {
  plants: { label: 'Plants', icon: 'sprout-outline' },
  soils: { label: 'Soils', icon: 'layers-outline' },
  waters: { label: 'Hydrology and waters', icon: 'waves' },
  supplements: { label: 'Regional supplements', icon: 'map-outline' },
  states: { label: 'State methods', icon: 'scale-balance' },
  blankSheets: { label: 'Blank data sheets', icon: 'file-document-outline' },
  agency: { label: 'Agency documents', icon: 'file-pdf-box' },
};
