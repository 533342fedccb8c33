import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@sedgeline/domain/text.js';
import ListRow from '../../../components/ui/ListRow.js';
import RowGroup from '../../../components/ui/RowGroup.js';
import { ROUTES } from '../../../navigation/routes.js';

/** A drawing that does not sync until it is saved. It resumes the drawing. */
export default function DrawingRow({ drawing: { name, pointCount, projectName, target } }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        icon="vector-polyline-edit"
        title={name}
        subtitle={joinDetails([`${formatCount(pointCount, 'point')}, sent once you save`, projectName])}
        onPress={() => navigation.navigate(ROUTES.featureDrawing, target)}
      />
    </RowGroup>
  );
}
