import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import IconButton from '../../../components/ui/IconButton.js';
import QueryPlaceholder from '../../../components/ui/QueryPlaceholder.js';
import Screen from '../../../components/ui/Screen.js';
import { useServices } from '../../../hooks/useServices.js';
import { ROUTES } from '../../../navigation/routes.js';
import { loadGuide } from '../../../reference/library/guides.js';
import { createReaderPage, createShowSectionScript } from '../../../reference/library/readerPage.js';
import ContentsSheet from './ContentsSheet.js';

/**
 * @param {object} props
 * @param {{id: string, title: string}} props.document
 * @param {string|null} props.anchor - the section to open at
 */
export default function GuideReader({ document, anchor }) {
  const { HtmlView } = useServices();
  const navigation = useNavigation();
  const { colors, dark: isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const htmlViewRef = useRef(null);
  const [isContentsOpen, setIsContentsOpen] = useState(false);

  const query = useQuery({ queryKey: ['guide', document.id], queryFn: () => loadGuide(document.id) });
  const guide = query.data;
  const html = useMemo(
    () => guide && createReaderPage(guide, { colors, isDark, fontScale, anchor }),
    [guide, colors, isDark, fontScale, anchor],
  );

  function showSection(sectionAnchor) {
    setIsContentsOpen(false);
    htmlViewRef.current.injectJavaScript(createShowSectionScript(sectionAnchor));
  }

  // Pushed even within one guide, so that Back returns to the link.
  function openLink(topic) {
    navigation.push(ROUTES.document, { topic });
  }

  const contentsButton = (
    <IconButton icon="format-list-bulleted" label="Contents" color="onHeader" onPress={() => setIsContentsOpen(true)} />
  );

  return (
    <Screen title={document.title} subtitle="Digest" actions={guide && contentsButton}>
      {guide ? (
        <HtmlView ref={htmlViewRef} html={html} backgroundColor={colors.background} onMessage={openLink} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {isContentsOpen && (
        <ContentsSheet sections={guide.sections} onSelect={showSection} onClose={() => setIsContentsOpen(false)} />
      )}
    </Screen>
  );
}
