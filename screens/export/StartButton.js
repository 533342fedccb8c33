import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import { getExportFormat } from '../../formats/export/contents.js';

/** Starts the export of `request`, below the `errorMessage` of the last attempt. */
export default function StartButton({ request: { contentIds }, errorMessage, onPress }) {
  const hasContents = contentIds.length > 0;
  const label = hasContents ? `Export ${getExportFormat(contentIds).label}` : 'Choose contents to export';

  return (
    <>
      {errorMessage && <Banner tone="error" message={`No file was made. ${errorMessage}`} />}
      <Button label={label} icon="export-variant" disabled={!hasContents} onPress={onPress} />
    </>
  );
}
