/**
 * Codes of the Corps' aquatic resources table, as `{ code, label }`. Districts accept further Cowardin codes, and
 * waters types follow the federal jurisdiction rule in force, so both lists are only suggestions.
 */

const defineCodes = (labelsByCode) => Object.entries(labelsByCode).map(([code, label]) => ({ code, label }));

export const COWARDIN_CLASSES = defineCodes({
  PEM: 'Palustrine emergent',
  PSS: 'Palustrine scrub-shrub',
  PFO: 'Palustrine forested',
  PUB: 'Palustrine unconsolidated bottom',
  PAB: 'Palustrine aquatic bed',
  PUS: 'Palustrine unconsolidated shore',
  PML: 'Palustrine moss-lichen',
  PRB: 'Palustrine rock bottom',
  R1UB: 'Riverine tidal, unconsolidated bottom',
  R2UB: 'Riverine lower perennial, unconsolidated bottom',
  R2AB: 'Riverine lower perennial, aquatic bed',
  R2US: 'Riverine lower perennial, unconsolidated shore',
  R3UB: 'Riverine upper perennial, unconsolidated bottom',
  R3RB: 'Riverine upper perennial, rock bottom',
  R4SB: 'Riverine intermittent, streambed',
  R5UB: 'Riverine unknown perennial, unconsolidated bottom',
  R6: 'Riverine ephemeral (Corps code)',
  L1UB: 'Lacustrine limnetic, unconsolidated bottom',
  L2UB: 'Lacustrine littoral, unconsolidated bottom',
  L2AB: 'Lacustrine littoral, aquatic bed',
  L2EM: 'Lacustrine littoral, emergent',
  L2US: 'Lacustrine littoral, unconsolidated shore',
  E1UB: 'Estuarine subtidal, unconsolidated bottom',
  E1AB: 'Estuarine subtidal, aquatic bed',
  E2EM: 'Estuarine intertidal, emergent',
  E2SS: 'Estuarine intertidal, scrub-shrub',
  E2FO: 'Estuarine intertidal, forested',
  E2US: 'Estuarine intertidal, unconsolidated shore',
  M1UB: 'Marine subtidal, unconsolidated bottom',
  M2US: 'Marine intertidal, unconsolidated shore',
  M2RS: 'Marine intertidal, rocky shore',
});

export const HGM_CLASSES = defineCodes({
  DEPRESS: 'Depressional',
  SLOPE: 'Slope',
  RIVERINE: 'Riverine',
  MINSOILFLT: 'Mineral soil flats',
  ORGSOILFLT: 'Organic soil flats',
  LACUSTRINF: 'Lacustrine fringe',
  ESTUARINEF: 'Estuarine fringe',
});

export const WATERS_TYPES = defineCodes({
  DELINEATE: 'Delineation only, no category given',
  TNW: 'Traditional navigable water',
  TNWW: 'Wetland adjacent to a traditional navigable water',
  RPW: 'Relatively permanent water',
  RPWWD: 'Wetland directly abutting a relatively permanent water',
  RPWWN: 'Wetland adjacent to, but not abutting, a relatively permanent water',
  NRPW: 'Non-relatively permanent water',
  NRPWW: 'Wetland adjacent to a non-relatively permanent water',
  IMPNDMNT: 'Impoundment',
  ISOLATE: 'Isolated water',
  UPLAND: 'Upland',
});

/** Returns the label of `code` in `codes`, one of this module's tables, or null when it is not listed. */
export function getCodeLabel(codes, code) {
  return codes.find((entry) => entry.code === code)?.label ?? null;
}
