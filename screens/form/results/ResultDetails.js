import { useFormState } from '../formState.js';
import WarningList from './WarningList.js';
import Worksheet from './Worksheet.js';

/** The expanded results: the review warnings, then the worksheet behind each number. */
export default function ResultDetails() {
  const worksheets = useFormState(({ template, answers }) => template.listWorksheets(answers));

  return (
    <>
      <WarningList />
      {worksheets.map((worksheet) => (
        <Worksheet key={worksheet.id} worksheet={worksheet} />
      ))}
    </>
  );
}
