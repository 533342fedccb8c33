import { useNavigation } from '@react-navigation/native';
import { findFieldOwner } from '@sedgeline/domain/forms/fields.js';
import { use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/ui/Button.js';
import ScrollContent from '../../components/ui/ScrollContent.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme.js';
import { AnchorContext } from './FieldAnchor.js';
import FormSection from './FormSection.js';
import { useFormState, useFormStore } from './formState.js';
import { selectSection } from './formStore.js';

/** The open section, which scrolls to a field on request. */
export default function FormBody() {
  const navigation = useNavigation();
  const formStore = useFormStore();
  const anchors = use(AnchorContext);
  const section = useFormState(selectSection);
  const scrollRequest = useFormState((state) => state.scrollRequest);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    if (!scrollRequest) return undefined;

    // Waits one frame, for the layout of the messages that the same request turned on.
    const frameId = requestAnimationFrame(() => {
      const { fieldId } = scrollRequest;
      const anchor =
        anchors.get(fieldId) ?? anchors.get(findFieldOwner(formStore.getState().template, fieldId)?.field.id);
      anchor?.measureLayout(contentRef.current, (x, y) => scrollViewRef.current?.scrollTo({ y: y - spacing.xxl }));
    });
    return () => cancelAnimationFrame(frameId);
  }, [anchors, formStore, scrollRequest]);

  return (
    <ScrollContent key={section.id} ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormSection section={section} />
      </View>
      {section.helpTopic && (
        <Button
          variant="text"
          icon="book-open-variant"
          label={`${section.title} guidance`}
          onPress={() => navigation.navigate(ROUTES.document, { topic: section.helpTopic })}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
