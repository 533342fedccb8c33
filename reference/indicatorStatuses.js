/** What each rating of the National Wetland Plant List means, from wettest to driest. */
export const STATUS_DEFINITIONS = {
  OBL: { name: 'Obligate', meaning: 'Almost always in wetlands' },
  FACW: { name: 'Facultative wetland', meaning: 'Usually in wetlands' },
  FAC: { name: 'Facultative', meaning: 'In wetlands and uplands alike' },
  FACU: { name: 'Facultative upland', meaning: 'Usually in uplands' },
  UPL: { name: 'Upland', meaning: 'Almost never in wetlands' },
};
