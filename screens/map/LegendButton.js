import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapButton from '../../components/map/MapButton.js';
import {
  createSheetSymbol,
  createVertexSymbol,
  FEATURE_KIND_COLORS,
  OBSERVATION_SYMBOL,
} from '../../components/map/mapItems.js';
import MapSymbol from '../../components/map/MapSymbol.js';
import AppText from '../../components/ui/AppText.js';
import Icon from '../../components/ui/Icon.js';
import ModalSheet from '../../components/ui/ModalSheet.js';
import SectionHeading from '../../components/ui/SectionHeading.js';
import { spacing } from '../../theme.js';

const POINT_SYMBOLS = {
  'Wetland point': createSheetSymbol('wetland_regional', 'positive'),
  'Upland point': createSheetSymbol('wetland_regional', 'negative'),
  'No result yet': createSheetSymbol(),
  'OHWM sheet': createSheetSymbol('ohwm', 'positive'),
  'Stream assessment': createSheetSymbol('stream', 'positive'),
  'Observation point': OBSERVATION_SYMBOL,
  Flag: createVertexSymbol('wetland_boundary'),
};
const SWATCH_SIZE = 28;

function LegendRow({ label, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.swatch}>{children}</View>
      <AppText>{label}</AppText>
    </View>
  );
}

function LineRow({ label, color, icon = 'minus-thick' }) {
  return (
    <LegendRow label={label}>
      <Icon name={icon} color={color} size={SWATCH_SIZE} />
    </LegendRow>
  );
}

/** A map button that opens the legend. */
export default function LegendButton() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MapButton icon="map-legend" label="Legend" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title="Legend" onClose={() => setIsOpen(false)}>
          <SectionHeading>Points</SectionHeading>
          {Object.entries(POINT_SYMBOLS).map(([label, symbol]) => (
            <LegendRow key={label} label={label}>
              <MapSymbol {...symbol} />
            </LegendRow>
          ))}
          <SectionHeading>Lines</SectionHeading>
          {Object.entries(FEATURE_KIND_LABELS).map(([kind, label]) => (
            <LineRow key={kind} label={label} color={FEATURE_KIND_COLORS[kind]} />
          ))}
          <LineRow label="Study area" color="mapReference" icon="selection" />
          <LineRow label="Imported layer" color="mapReference" icon="minus" />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: { width: SWATCH_SIZE, alignItems: 'center' },
});
