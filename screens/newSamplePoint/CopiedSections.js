import { xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import AppText from '../../components/ui/AppText.js';
import CheckboxRow from '../../components/ui/CheckboxRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { listCopyableSections } from './formValues.js';

/** Chooses the sections of the `source` sheet that the new sheet starts from. */
export default function CopiedSections({ control, source }) {
  const { field } = useController({ control, name: 'sectionIds' });

  return (
    <>
      <SectionHeading>{`Copy from ${source.samplePoint.label}`}</SectionHeading>
      <RowGroup>
        {listCopyableSections(source.template).map((section) => (
          <CheckboxRow
            key={section.id}
            label={section.title}
            isChecked={field.value.includes(section.id)}
            onChange={() => field.onChange(xor(field.value, [section.id]))}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        Check copied answers against what you see here. Photos are not copied.
      </AppText>
    </>
  );
}
