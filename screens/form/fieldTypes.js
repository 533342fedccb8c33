import CheckboxField from './fields/CheckboxField.js';
import ChecklistField from './fields/ChecklistField.js';
import ChipListField from './fields/ChipListField.js';
import ChoiceField from './fields/ChoiceField.js';
import DateAnswerField from './fields/DateAnswerField.js';
import ExplanationsField from './fields/ExplanationsField.js';
import IndicatorListField from './fields/IndicatorListField.js';
import NoticeField from './fields/NoticeField.js';
import NumberField from './fields/NumberField.js';
import PhotoLogField from './fields/PhotoLogField.js';
import PositionField from './fields/PositionField.js';
import ScoredMetricField from './fields/ScoredMetricField.js';
import TextAnswerField from './fields/TextAnswerField.js';
import VerdictField from './fields/VerdictField.js';
import YesNoField from './fields/YesNoField.js';
import PlantTableField from './plants/PlantTableField.js';
import SoilIndicatorsField from './soil/SoilIndicatorsField.js';
import SoilProfileField from './soil/SoilProfileField.js';

/** The editor of each field type. An editor takes the prop `field`, and reads and writes through formState.js. */
export const FIELD_EDITORS = {
  checkbox: CheckboxField,
  checklist: ChecklistField,
  chipList: ChipListField,
  choice: ChoiceField,
  date: DateAnswerField,
  explanations: ExplanationsField,
  indicatorList: IndicatorListField,
  notice: NoticeField,
  number: NumberField,
  photoLog: PhotoLogField,
  plantTable: PlantTableField,
  position: PositionField,
  scoredMetric: ScoredMetricField,
  soilIndicators: SoilIndicatorsField,
  soilProfile: SoilProfileField,
  text: TextAnswerField,
  verdict: VerdictField,
  yesNo: YesNoField,
};
