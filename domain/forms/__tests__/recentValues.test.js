import { listRecentSpecies, listRecentValues } from '../recentValues.js';

describe('listRecentValues', () => {
  it('lists distinct valid answers, newest first', () => {
    const field = { id: 'slopePercent', type: 'number', offersRecentValues: true };
    const sheets = [2, '0-3', 2, undefined, 0].map((slopePercent) => ({ answers: { slopePercent } }));

    expect(listRecentValues(field, sheets)).toEqual([2, 0]);
  });
});

describe('listRecentSpecies', () => {
  it('lists the species of the same stratum first', () => {
    const answers = {
      'plant:1': { stratum: 'tree', species: 'Acer rubrum' },
      'plant:2': { stratum: 'herb', species: 'Carex stricta' },
    };

    expect(listRecentSpecies([{ answers }], 'herb')).toEqual(['Carex stricta', 'Acer rubrum']);
  });

  it('leaves out unidentified plants', () => {
    const answers = { 'plant:1': { stratum: 'herb', species: 'Unknown plant', identification: 'unknown' } };

    expect(listRecentSpecies([{ answers }], 'herb')).toEqual([]);
  });
});
