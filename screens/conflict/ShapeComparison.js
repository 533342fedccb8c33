import FeatureMap from '../../components/map/FeatureMap.js';
import AppText from '../../components/ui/AppText.js';

/** Both shapes of a feature on one map: the first copy solid, the second dashed. */
export default function ShapeComparison({ projectId, copies: [first, second] }) {
  const entries = [
    { feature: first.copy.record, style: { isDashed: false } },
    { feature: second.copy.record, style: { color: 'warning', isDashed: true, isFilled: false } },
  ];

  return (
    <>
      <FeatureMap projectId={projectId} entries={entries} />
      <AppText variant="caption" color="textSecondary">
        Solid line: {first.name}. Dashed line: {second.name}.
      </AppText>
    </>
  );
}
