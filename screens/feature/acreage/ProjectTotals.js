import { formatAcres, formatFeet } from '@sedgeline/domain/calc/units.js';
import { sumAcreageRows, sumByCowardinClass } from '@sedgeline/domain/features/acreage.js';
import { formatCount } from '@sedgeline/domain/text.js';
import Card from '../../../components/ui/Card.js';
import EqualColumns from '../../../components/ui/EqualColumns.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionLabel from '../../../components/ui/SectionLabel.js';
import StatTile from '../../../components/ui/StatTile.js';
import AcreageRow from './AcreageRow.js';

/** The sums of `rows`, which are results of createAcreageRow, for the project and by Cowardin class. */
export default function ProjectTotals({ rows, hasStudyArea }) {
  const { total, inside } = sumAcreageRows(rows);
  const classSums = sumByCowardinClass(rows);

  return (
    <>
      <Card>
        <EqualColumns>
          <StatTile label="Total area" value={formatAcres(total.areaM2 ?? 0)} />
          <StatTile label="Total streams" value={formatFeet(total.lengthM ?? 0)} />
        </EqualColumns>
        {hasStudyArea && (
          <EqualColumns>
            <StatTile label="Area in study area" value={formatAcres(inside.areaM2 ?? 0)} isEmphasized />
            <StatTile label="Streams in study area" value={formatFeet(inside.lengthM ?? 0)} isEmphasized />
          </EqualColumns>
        )}
      </Card>
      {classSums.length > 0 && (
        <>
          <SectionLabel>By Cowardin class</SectionLabel>
          <RowGroup>
            {classSums.map((sums) => (
              <AcreageRow
                key={String(sums.cowardinClass)}
                title={sums.cowardinClass ?? 'Unclassified'}
                subtitle={formatCount(sums.featureCount, 'feature')}
                sums={sums}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
