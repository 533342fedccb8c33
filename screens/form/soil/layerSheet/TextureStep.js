import { TEXTURE_CLASS_LABELS, USDA_TEXTURES, readTextureClass } from '@sedgeline/domain/calc/soil/textures.js';
import { createOptions } from '@sedgeline/domain/forms/fieldBuilders.js';
import RadioChips from '../../../../components/ui/RadioChips.js';
import SectionHeading from '../../../../components/ui/SectionHeading.js';
import { useLayer } from '../useLayer.js';
import LayerTextField from './LayerTextField.js';

const CLASS_OPTIONS = createOptions(TEXTURE_CLASS_LABELS);
const USDA_OPTIONS = Object.values(USDA_TEXTURES).flatMap((names) =>
  names.map((name) => ({ value: name, label: name })),
);

/** The step of a LayerSheet that takes a texture class, or a USDA texture, which implies one. */
export default function TextureStep({ fieldId, onDone }) {
  const { row, updateLayer } = useLayer(fieldId);

  function selectClass(textureClass) {
    // "Mucky" modifies a USDA texture. Any other change of class contradicts it.
    const impliedClass = readTextureClass({ textureText: row.textureText });
    const contradictsText = impliedClass && textureClass !== impliedClass && textureClass !== `mucky_${impliedClass}`;
    updateLayer(contradictsText ? { textureClass, textureText: null } : { textureClass });
    onDone();
  }

  function selectUsdaTexture(textureText) {
    updateLayer({ textureClass: readTextureClass({ textureText }), textureText });
    onDone();
  }

  return (
    <>
      <SectionHeading>Class</SectionHeading>
      <RadioChips label="Texture class" options={CLASS_OPTIONS} value={readTextureClass(row)} onChange={selectClass} />
      <SectionHeading>Or USDA texture</SectionHeading>
      <RadioChips label="USDA texture" options={USDA_OPTIONS} value={row.textureText} onChange={selectUsdaTexture} />
      <LayerTextField
        fieldId={fieldId}
        name="textureText"
        label="Texture in your words"
        hint="For a texture that is not listed, such as very fine sand, also choose its class."
        autoCapitalize="none"
      />
    </>
  );
}
