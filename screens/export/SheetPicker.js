import { sortByLabel } from '@sedgeline/domain/labels.js';
import { DATASHEET_STATUS_LABELS, FORM_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import { difference, union, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import { filterOptions } from '../../components/ui/filterOptions.js';
import ModalSheet from '../../components/ui/ModalSheet.js';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder.js';
import SearchField from '../../components/ui/SearchField.js';
import { useSamplePointSummaries } from '../../hooks/useRecords.js';
import PagedRows from './PagedRows.js';

function listSheetChoices(samplePoints = []) {
  return sortByLabel(samplePoints, (point) => point.label).flatMap(({ label, resourceNames, datasheets }) =>
    datasheets.map(({ id, formType, status, outcome }) => ({
      id,
      label: `${label} ${FORM_TYPE_LABELS[formType]}`,
      description: joinDetails([DATASHEET_STATUS_LABELS[status], outcome?.label, ...resourceNames]),
    })),
  );
}

/** Picks data sheets of a project, starting from `initialIds`, and calls `onConfirm(datasheetIds)`. */
export default function SheetPicker({ projectId, initialIds, onConfirm, onClose }) {
  const pointsQuery = useSamplePointSummaries(projectId);
  const choices = useMemo(() => listSheetChoices(pointsQuery.data), [pointsQuery.data]);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [query, setQuery] = useState('');

  const matches = filterOptions(choices, query);
  const matchingIds = matches.map(({ id }) => id);

  function confirmSelection() {
    onClose();
    onConfirm(selectedIds);
  }

  function renderChoice({ id, ...rowProps }) {
    const toggleChoice = () => setSelectedIds((ids) => xor(ids, [id]));
    return <CheckboxRow key={id} {...rowProps} isChecked={selectedIds.includes(id)} onChange={toggleChoice} />;
  }

  function renderChoices() {
    if (!pointsQuery.data) return <QueryPlaceholder query={pointsQuery} />;
    if (choices.length === 0) return <AppText color="textSecondary">This project has no data sheets yet.</AppText>;
    if (matches.length === 0) return <AppText color="textSecondary">No sheet matches. Try fewer letters.</AppText>;
    return (
      <>
        <CheckboxRow
          label={query.trim() ? 'All that match' : 'All sheets'}
          isChecked={difference(matchingIds, selectedIds).length === 0}
          onChange={(isChecked) =>
            setSelectedIds((ids) => (isChecked ? union(ids, matchingIds) : difference(ids, matchingIds)))
          }
        />
        <PagedRows items={matches} renderItem={renderChoice} />
      </>
    );
  }

  const confirmLabel = selectedIds.length === 0 ? 'Choose sheets' : `Use ${formatCount(selectedIds.length, 'sheet')}`;
  return (
    <ModalSheet
      title="Sheets to export"
      isFullHeight
      onClose={onClose}
      toolbar={<SearchField label="Point, resource or status" value={query} onChangeText={setQuery} />}
      footer={<Button label={confirmLabel} disabled={selectedIds.length === 0} onPress={confirmSelection} />}
    >
      {renderChoices()}
    </ModalSheet>
  );
}
