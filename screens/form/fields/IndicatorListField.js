import { shouldShowDetails, createCheckChanges } from '@sedgeline/domain/forms/indicatorList.js';
import { StyleSheet, View } from 'react-native';
import RowGroup from '../../../components/ui/RowGroup.js';
import SectionHeading from '../../../components/ui/SectionHeading.js';
import { spacing } from '../../../theme.js';
import FieldAnchor from '../FieldAnchor.js';
import { useFormState, useSetAnswers } from '../formState.js';
import HelpButton from '../HelpButton.js';
import CheckboxField from './CheckboxField.js';
import ChoiceField from './ChoiceField.js';
import FieldStack from './FieldStack.js';
import NumberField from './NumberField.js';
import TextAnswerField from './TextAnswerField.js';

const DETAIL_EDITORS = { choice: ChoiceField, number: NumberField, text: TextAnswerField };

function ItemDetail({ detail }) {
  const Editor = DETAIL_EDITORS[detail.type];
  return (
    <FieldAnchor fieldId={detail.id}>
      <Editor field={detail} />
    </FieldAnchor>
  );
}

function IndicatorItem({ field, item }) {
  const setAnswers = useSetAnswers();
  const showsDetails = useFormState(({ answers }) => shouldShowDetails(field, item, answers));

  return (
    <View style={item.parentId && styles.subItem}>
      <CheckboxField
        field={item}
        onChange={(shouldCheck) => setAnswers(createCheckChanges(field, item, shouldCheck))}
      />
      {showsDetails && (
        <View style={styles.details}>
          {item.details.map((detail) => (
            <ItemDetail key={detail.id} detail={detail} />
          ))}
        </View>
      )}
    </View>
  );
}

/** Field type `indicatorList`: check boxes with their sub-items. A checked one asks for its details. */
export default function IndicatorListField({ field }) {
  const indicators = field.items.filter((item) => !item.parentId);

  return (
    <FieldStack>
      <SectionHeading trailing={field.helpTopic && <HelpButton topic={field.helpTopic} subject={field.label} />}>
        {field.label}
      </SectionHeading>
      <RowGroup>
        {indicators.map((indicator) => (
          <View key={indicator.id}>
            {[indicator, ...field.items.filter((item) => item.parentId === indicator.id)].map((item) => (
              <IndicatorItem key={item.id} field={field} item={item} />
            ))}
          </View>
        ))}
      </RowGroup>
    </FieldStack>
  );
}

const styles = StyleSheet.create({
  subItem: { paddingLeft: spacing.xl },
  details: { gap: spacing.md, paddingBottom: spacing.md },
});
