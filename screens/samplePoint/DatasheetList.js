import { useNavigation } from '@react-navigation/native';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { FORM_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import DatasheetBadges from '../../components/DatasheetBadges.js';
import AddRow from '../../components/ui/AddRow.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { ROUTES } from '../../navigation/routes.js';

/** A sample point's data sheets. */
export default function DatasheetList({ samplePointId, datasheets, isReadOnly }) {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading>Data sheets · {datasheets.length}</SectionHeading>
      <RowGroup>
        {datasheets.map(({ id, formType, templateVersion, status, results }) => (
          <ListRow
            key={id}
            title={FORM_TYPE_LABELS[formType]}
            subtitle={getTemplate(templateVersion)?.shortTitle}
            trailing={<DatasheetBadges status={status} outcome={results?.outcome} />}
            onPress={() => navigation.navigate(ROUTES.form, { datasheetId: id })}
          />
        ))}
        {!isReadOnly && (
          <AddRow
            title="Add a data sheet"
            onPress={() => navigation.navigate(ROUTES.addDatasheet, { samplePointId })}
          />
        )}
      </RowGroup>
    </>
  );
}
