import { normalizeLabel } from '@sedgeline/domain/labels.js';
import { resourceNameSchema } from '@sedgeline/domain/records/schemas.js';
import { listResources } from '@sedgeline/domain/resources.js';
import { uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useRecords } from '../hooks/useRecords.js';
import TextPromptDialog from './TextPromptDialog.js';
import Chip from './ui/Chip.js';
import ChipRow from './ui/ChipRow.js';
import FieldFrame from './ui/FieldFrame.js';

function useResourceNames(projectId) {
  const { data: samplePoints } = useRecords('samplePoint', { projectId });
  const { data: features } = useRecords('feature', { projectId });

  return useMemo(
    () => (samplePoints && features ? listResources({ samplePoints, features }).map(({ name }) => name) : []),
    [samplePoints, features],
  );
}

const isSameName = (firstName, secondName) => normalizeLabel(firstName) === normalizeLabel(secondName);

/**
 * Chooses among a project's aquatic resources, or names a new one.
 *
 * @param {object} props
 * @param {string} props.projectId
 * @param {string[]} props.value - resource names
 * @param {(names: string[]) => void} props.onChange
 * @param {boolean} [props.allowsSeveral]
 */
export default function ResourcePicker({ projectId, value, onChange, allowsSeveral = false, disabled }) {
  const [isNaming, setIsNaming] = useState(false);
  const names = uniqBy([...useResourceNames(projectId), ...value], normalizeLabel);

  const listOtherNames = (name) => value.filter((selectedName) => !isSameName(selectedName, name));

  function selectName(typedName) {
    const name = names.find((knownName) => isSameName(knownName, typedName)) ?? typedName;
    onChange(allowsSeveral ? [...listOtherNames(name), name] : [name]);
  }

  return (
    <FieldFrame label={allowsSeveral ? 'Resources (optional)' : 'Resource (optional)'}>
      <ChipRow>
        {names.map((name) => {
          const isSelected = value.some((selectedName) => isSameName(selectedName, name));
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={isSelected}
              disabled={disabled}
              onPress={() => (isSelected ? onChange(listOtherNames(name)) : selectName(name))}
            />
          );
        })}
        <Chip icon="plus" label="New resource" disabled={disabled} onPress={() => setIsNaming(true)} />
      </ChipRow>
      {isNaming && (
        <TextPromptDialog
          title="New resource"
          label="Resource name"
          placeholder="Wetland A"
          autoCapitalize="words"
          confirmLabel="Add"
          schema={resourceNameSchema}
          onSubmit={selectName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </FieldFrame>
  );
}
