import { createProjection } from '@sedgeline/domain/map/viewport.js';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const METERS_PER_DEGREE_LAT = 111_132;
const DASH_PATTERN = [8, 6];

/** Draws the `polygons`, `circles` and `lines` of FakeMapView in `viewport`. */
export default function FakeMapShapes({ viewport, polygons, circles, lines }) {
  const project = createProjection(viewport);

  function formatPath(positions) {
    const pixels = positions.map(project).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return `M${pixels.join('L')}`;
  }

  function renderCircle({ id, position, radiusM, color }) {
    const center = project(position);
    const top = project([position[0], position[1] + radiusM / METERS_PER_DEGREE_LAT]);
    // A browser test reads the position from the element's id.
    return (
      <Circle
        key={id}
        id={position.join()}
        testID="map-circle"
        cx={center.x}
        cy={center.y}
        r={center.y - top.y}
        fill={color}
      />
    );
  }

  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      {polygons.map(({ id, rings, color }) => (
        <Path key={id} testID="map-polygon" d={rings.map(formatPath).join('')} fill={color} fillRule="evenodd" />
      ))}
      {circles.map(renderCircle)}
      {lines.map(({ id, positions, color, width, isDashed }) => (
        <Path
          key={id}
          testID="map-line"
          d={formatPath(positions)}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap={isDashed ? 'butt' : 'round'}
          strokeLinejoin="round"
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        />
      ))}
    </Svg>
  );
}
