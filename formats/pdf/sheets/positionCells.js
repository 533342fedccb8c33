import { DEGREE_DECIMALS } from '../../tables/table.js';

/** Returns the cells of a sample point's coordinates and datum, 345 points wide. They are blank without a `point`. */
export function createPositionCells(point) {
  return [
    { label: 'Lat:', value: point?.lat.toFixed(DEGREE_DECIMALS) ?? '', width: 105 },
    { label: 'Long:', value: point?.lon.toFixed(DEGREE_DECIMALS) ?? '', width: 115 },
    { label: 'Datum:', value: point?.horizontalDatum ?? '', width: 125 },
  ];
}
