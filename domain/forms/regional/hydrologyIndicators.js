/** The hydrology indicators of all regions, by code. Each region decides which are primary and which secondary. */
export const HYDROLOGY_INDICATORS = {
  A1: {
    name: 'Surface Water',
    description: 'You see ponded or flowing water on the ground during the visit.',
  },
  A2: {
    name: 'High Water Table',
    description:
      'Water stands in the pit, auger hole or well at 12 in or shallower. Give it time to seep in. Perched water counts.',
  },
  A3: {
    name: 'Saturation',
    description:
      'Soil from the top 12 in glistens on its broken faces. There must be a water table right below it, or a restrictive layer or bedrock within 12 in.',
  },
  B1: {
    name: 'Water Marks',
    description: 'Standing water has left a level stain on trunks, rocks, posts or other fixed objects.',
  },
  B2: {
    name: 'Sediment Deposits',
    description: 'Receding water has left a film of silt, clay or pollen on bark, stems, leaves or rocks.',
  },
  B3: {
    name: 'Drift Deposits',
    description: 'Floated sticks, leaves or litter lie in lines, or are caught against plants and other fixed objects.',
  },
  B4: {
    name: 'Algal Mat or Crust',
    description: 'Algae were left as a mat or dry crust on or near the ground when the water drained.',
  },
  B5: {
    name: 'Iron Deposits',
    description: 'An orange or yellow gel or crust of oxidized iron coats the ground or objects near it.',
  },
  B6: {
    name: 'Surface Soil Cracks',
    description:
      'Fine sediment dried into shallow cracks or small polygons. Deep shrink-swell cracks in clay do not count.',
  },
  B7: {
    name: 'Inundation Visible on Aerial Imagery',
    description: 'A recent aerial or satellite image shows this spot under water. Note its source and date.',
  },
  B8: {
    name: 'Sparsely Vegetated Concave Surface',
    description: 'A depression or swale has under 5% ground cover because water ponds there in the growing season.',
  },
  B9: {
    name: 'Water-Stained Leaves',
    description: 'Fallen leaves have turned gray or black from lying under water. Compare them with leaves upslope.',
  },
  B10: {
    name: 'Drainage Patterns',
    description: 'Water has flowed over the ground: look for scoured paths, flattened plants, or litter swept away.',
  },
  B11: {
    name: 'Salt Crust',
    description:
      'Evaporating ponded water has left a hard or brittle layer of salt. Fluffy or powdery salt does not count.',
  },
  B12: {
    name: 'Biotic Crust',
    description:
      'Ponding has left a dried layer of algae or cyanobacteria, often with curled edges. Rough upland crusts do not count.',
  },
  B13: {
    name: 'Aquatic Fauna',
    description:
      'You find aquatic animals, their eggs or their remains, such as clam and snail shells or caddisfly cases.',
  },
  B14: {
    name: 'True Aquatic Plants',
    description:
      'You find live or dead plants that need standing water, such as pondweeds, bladderworts, water lilies or duckweeds.',
  },
  B15: {
    name: 'Marl Deposits',
    description:
      'Pale, soft calcium carbonate that settled out of water lies on the surface. It fizzes in dilute acid.',
  },
  B16: {
    name: 'Moss Trim Lines',
    description: 'Moss on trunks or rocks stops at a sharp, level lower edge, at the same height on several objects.',
  },
  B17: {
    name: 'Tilapia Nests',
    description: 'Bowl-shaped hollows dug by spawning tilapia remain in ground that was flooded.',
  },
  C1: {
    name: 'Hydrogen Sulfide Odor',
    description: 'Soil from the top 12 in smells of rotten eggs.',
  },
  C2: {
    name: 'Dry-Season Water Table',
    description: 'The water table is between 12 and 24 in deep, in the usual dry season or an unusually dry year.',
  },
  C3: {
    name: 'Oxidized Rhizospheres on Living Roots',
    description: 'Rust coats living roots or the pores around them, in 2% or more of a layer within the top 12 in.',
  },
  C4: {
    name: 'Presence of Reduced Iron',
    description: 'Soil from the top 12 in reacts to alpha,alpha-dipyridyl, or changes color when exposed to air.',
  },
  C5: {
    name: 'Salt Deposits',
    description:
      'Whitish or brownish salts have built up on the surface where shallow groundwater rises and evaporates.',
  },
  C6: {
    name: 'Recent Iron Reduction in Tilled Soils',
    description:
      'Soil tilled in the last two years has 2% or more unbroken redox concentrations in the plow layer, within 12 in.',
  },
  C7: {
    name: 'Thin Muck Surface',
    description: 'The surface is a layer of muck no more than 1 in thick.',
  },
  C8: {
    name: 'Crayfish Burrows',
    description: 'Holes up to 2 in wide open in soft ground, often with a chimney of mud.',
  },
  C9: {
    name: 'Saturation Visible on Aerial Imagery',
    description:
      'A recent image shows a wet soil signature that matches hydric soil, a depression or other evidence on the ground.',
  },
  C10: {
    name: 'Fiddler Crab Burrows',
    description: 'Small crab holes open in the intertidal ground, often beside balls of excavated soil.',
  },
  D1: {
    name: 'Stunted or Stressed Plants',
    description: 'Wetness has left plants here clearly smaller or weaker than the same species on drier ground nearby.',
  },
  D2: {
    name: 'Geomorphic Position',
    description:
      'The point is where water collects: a depression, drainageway, concave floodplain, toe of slope, shore fringe or seep.',
  },
  D3: {
    name: 'Shallow Aquitard',
    description:
      'A shallow layer such as hardpan, dense clay, bedrock or permafrost can perch water within 12 in of the surface.',
  },
  D4: {
    name: 'Microtopographic Relief',
    description: 'Wetness has formed hummocks, tussocks or similar mounds, less than 36 in high.',
  },
  D5: {
    name: 'FAC-Neutral Test',
    description:
      'Leaving out FAC plants, OBL and FACW dominants outnumber FACU and UPL dominants. All species settle a tie.',
  },
  D6: {
    name: 'Raised Ant Mounds',
    description: 'Ants have built mounds about 6 in or taller to stay above seasonal water.',
  },
  D7: {
    name: 'Frost-Heave Hummocks',
    description: 'Freezing and thawing of wet soil has pushed the surface up into low mounds.',
  },
  D8: {
    name: 'Sphagnum Moss',
    description: 'Peat mosses (Sphagnum) grow at the point.',
  },
  D9: {
    name: 'Gauge or Well Data',
    description:
      'Records show flooding, ponding or a water table within 12 in for 14 or more days in a row in the growing season, in most years.',
  },
};
