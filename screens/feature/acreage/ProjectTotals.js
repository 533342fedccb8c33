import { formatAcres, formatFeet } from '@sedgeline/domain/calc/units.js';
import { sumAcreageRows, sumByCowardinClass } from '@sedgeline/domain/features/acreage.js';
import { formatCount } from '@sedgeline/domain/text.js';
import Card from '../../../components/ui/Card.js';
import EqualColumns from '../../../components/ui/EqualColumns.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import StatTile from '../../../components/ui/StatTile.js';
import AcreageRow from './AcreageRow.js';

function Totals({ label, sums, isEmphasized }) {
  return (
    <>
      <SectionHeading>{label}</SectionHeading>
      <EqualColumns>
        <StatTile label="Area" value={formatAcres(sums.areaM2 ?? 0)} isEmphasized={isEmphasized} />
        <StatTile label="Streams" value={formatFeet(sums.lengthM ?? 0)} isEmphasized={isEmphasized} />
      </EqualColumns>
    </>
  );
}

/** The sums of `rows`, which are results of createAcreageRow, for the project and by Cowardin class. */
export default function ProjectTotals({ rows, hasStudyArea }) {
  const { total, inside } = sumAcreageRows(rows);
  const classSums = sumByCowardinClass(rows);

  return (
    <>
      <Card>
        <Totals label="All that is mapped" sums={total} />
        {hasStudyArea && <Totals label="Inside the study area" sums={inside} isEmphasized />}
      </Card>
      {classSums.length > 0 && (
        <>
          <SectionHeading>By Cowardin class</SectionHeading>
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
