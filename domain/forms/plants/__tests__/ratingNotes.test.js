import { describeSubregionalRating, describeUnlistedPlant } from '../ratingNotes.js';

describe('describeSubregionalRating', () => {
  it('gives the Great Lakes rating in NCNE', () => {
    expect(describeSubregionalRating('Rubus idaeus', 'NCNE')).toContain('FAC in the Northcentral Great Lakes');
  });

  it('gives nothing in another region', () => {
    expect(describeSubregionalRating('Rubus idaeus', 'MW')).toBeNull();
  });
});

describe('describeUnlistedPlant', () => {
  it('names each listed relative with its status', () => {
    const listedRelatives = [{ scientificName: 'Carex amphibola', indicatorStatus: 'FAC' }];

    expect(describeUnlistedPlant({ listedRelatives })).toContain('may include the plant in Carex amphibola (FAC).');
  });

  it('does not rule out another name when no relative is known', () => {
    expect(describeUnlistedPlant({ listedRelatives: [] })).toContain('may include the plant in another species');
  });
});
