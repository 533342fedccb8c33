import { CHART_PAGES, findChartPage, getColorName } from '@sedgeline/domain/calc/soil/colorCharts.js';
import { readEntries } from '@sedgeline/domain/calc/soil/layers.js';
import { readMunsellColor } from '@sedgeline/domain/calc/soil/munsell.js';
import { findColorError } from '@sedgeline/domain/forms/soil/validateSoil.js';
import { useState } from 'react';
import AppText from '../../../../components/ui/AppText.js';
import FieldFrame from '../../../../components/ui/FieldFrame.js';
import AnswerInput from '../../fields/AnswerInput.js';
import { useLayer } from '../useLayer.js';
import ChartTabs from './ChartTabs.js';
import ChipGrid from './ChipGrid.js';

const DEFAULT_PAGE = CHART_PAGES.find((page) => page.name === '10YR');

// Text that does not parse is stored as typed, so that no entry is lost.
const toColorAnswer = (text) => readMunsellColor(text)?.notation ?? (text.trim() || null);

/**
 * The step of a LayerSheet that takes one Munsell color, from a chip or as typed notation.
 *
 * @param {object} props
 * @param {'matrixColors'|'redoxFeatures'} props.listName
 * @param {number} props.index - of the entry in that list
 */
export default function ColorStep({ fieldId, listName, index, onDone }) {
  const { row, updateEntry } = useLayer(fieldId);
  const answer = readEntries(row[listName])[index]?.color;
  const color = readMunsellColor(answer);
  const error = findColorError(answer);
  const [page, setPage] = useState((color && findChartPage(color)) ?? DEFAULT_PAGE);
  const setColor = (notation) => updateEntry(listName, index, { color: notation });

  function selectChip(notation) {
    setColor(notation);
    onDone();
  }

  return (
    <>
      <ChartTabs page={page} onChange={setPage} />
      <ChipGrid page={page} selectedNotation={color?.notation} onSelect={selectChip} />
      <AppText variant="caption" color="textSecondary">
        Read the color from your Munsell book. Screen colors are approximate.
      </AppText>
      <FieldFrame
        label="Or type the color"
        hint={color && `${color.notation} ${getColorName(color) ?? 'has no chip in the book'}`}
        error={error}
      >
        <AnswerInput
          aria-label="Munsell notation"
          placeholder="10YR 4/2+ or N 2.5/"
          autoCapitalize="characters"
          autoCorrect={false}
          value={answer}
          hasError={error !== null}
          toAnswer={toColorAnswer}
          onChange={setColor}
          onSubmitEditing={color ? onDone : undefined}
        />
      </FieldFrame>
    </>
  );
}
