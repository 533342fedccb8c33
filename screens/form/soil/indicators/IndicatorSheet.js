import { useNavigation } from '@react-navigation/native';
import { LAYER_OBSERVATIONS, SITE_OBSERVATIONS } from '@sedgeline/domain/calc/soil/observations.js';
import { formatSoilLayer } from '@sedgeline/domain/forms/soil/index.js';
import { isEqual, uniqWith } from 'es-toolkit';
import { useState } from 'react';
import AppText from '../../../../components/ui/AppText.js';
import Button from '../../../../components/ui/Button.js';
import ModalSheet from '../../../../components/ui/ModalSheet.js';
import RowGroup from '../../../../components/ui/RowGroup.js';
import SectionHeading from '../../../../components/ui/SectionHeading.js';
import { ROUTES } from '../../../../navigation/routes.js';
import { useAnswerField } from '../../fields/useAnswerField.js';
import ObservationQuestion from '../ObservationQuestion.js';
import { useLayer } from '../useLayer.js';
import IndicatorCheckbox from './IndicatorCheckbox.js';

function SiteQuestion({ observationKey }) {
  const { value, setValue } = useAnswerField(observationKey);
  return <ObservationQuestion observation={SITE_OBSERVATIONS[observationKey]} value={value} onChange={setValue} />;
}

function LayerQuestion({ question: { key, layerId }, onAnswer }) {
  const { row, updateLayer } = useLayer(layerId);
  const observation = LAYER_OBSERVATIONS[key];
  const question = `Layer ${formatSoilLayer(row).depth} in: ${observation.question}`;

  function storeAnswer(value) {
    onAnswer();
    updateLayer({ [key]: value });
  }

  return <ObservationQuestion observation={{ ...observation, question }} value={row[key]} onChange={storeAnswer} />;
}

/** The criteria of a `box` from evaluateSoilBoxes, and the observations that decide it. */
export default function IndicatorSheet({ box, onClose }) {
  const navigation = useNavigation();
  // An answered question is no longer asked, but stays on screen so that a wrong tap can be corrected.
  const [answeredQuestions, setAnsweredQuestions] = useState([]);
  const layerQuestions = box.question?.layerId
    ? uniqWith([...answeredQuestions, box.question], isEqual)
    : answeredQuestions;

  function openLibrary() {
    onClose();
    navigation.navigate(ROUTES.document, { topic: `hydric-soils#${box.code}` });
  }

  return (
    <ModalSheet title={`Indicator ${box.code}`} footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <RowGroup>
        <IndicatorCheckbox box={box} showsReason={box.reason !== box.request || !box.question} />
      </RowGroup>
      {layerQuestions.map((question) => (
        <LayerQuestion
          key={`${question.layerId} ${question.key}`}
          question={question}
          onAnswer={() => setAnsweredQuestions(layerQuestions)}
        />
      ))}
      {box.observationKeys?.map((key) => (
        <SiteQuestion key={key} observationKey={key} />
      ))}
      <SectionHeading>Criteria</SectionHeading>
      <AppText>{box.criteria}</AppText>
      <Button variant="text" icon="book-open-variant" label="Open in the library" onPress={openLibrary} />
    </ModalSheet>
  );
}
