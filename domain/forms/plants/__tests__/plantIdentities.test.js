import { identifyListedPlant, identifyTypedPlant, listStatusChoices } from '../plantIdentities.js';

describe('identifyTypedPlant', () => {
  it.each([
    ['', 'Unknown plant', 'unknown'],
    ['unknown grass', 'Unknown grass', 'unknown'],
    ['carex', 'Carex sp.', 'genus'],
    ['CAREX spp.', 'Carex sp.', 'genus'],
    ['Carex sp. 1', 'Carex sp. 1', 'genus'],
    ['carex sp2', 'Carex sp. 2', 'genus'],
    ['Carex sp. a', 'Carex sp. A', 'genus'],
    [' carex  novissima ', 'Carex novissima', 'species'],
  ])('reads "%s" as %s, with no status', (text, species, identification) => {
    expect(identifyTypedPlant(text, [])).toMatchObject({ species, identification, indicatorStatus: null });
  });

  it('numbers a second unidentified plant, so that their covers are not summed', () => {
    expect(identifyTypedPlant('carex', ['Carex sp.']).species).toBe('Carex sp. 2');
  });
});

describe('identifyListedPlant', () => {
  it('gives no status to a plant that the region does not rate', () => {
    const listedPlant = { scientificName: 'Rhus typhina', commonName: '', indicatorStatus: null, listEdition: '2022' };

    expect(identifyListedPlant(listedPlant).indicatorStatus).toBeNull();
  });
});

describe('listStatusChoices', () => {
  it("offers other regions' ratings before UPL, each with its remark", () => {
    const choices = listStatusChoices({ ratings: { MW: 'FAC' }, listing: 'notRatedInRegion', listEdition: '2022' });

    expect(choices).toEqual([
      { indicatorStatus: 'FAC', statusRemark: 'Rating of the Midwest region.' },
      { indicatorStatus: 'UPL', statusRemark: 'Not rated for this region on the 2022 plant list.' },
    ]);
  });

  it("offers nothing when the region's list is not bundled", () => {
    expect(listStatusChoices({ ratings: { MW: 'FAC' }, listing: 'unknown', listEdition: '2022' })).toEqual([]);
  });
});
