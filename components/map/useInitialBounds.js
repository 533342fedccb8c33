import { calculateBounds, listCorners } from '@sedgeline/domain/calc/geometryBounds.js';
import { useQuery } from '@tanstack/react-query';

async function loadStateBounds(state) {
  const { SITE_AREAS } = await import('../../reference/siteAreas.js');
  const counties = SITE_AREAS.counties.filter((county) => county.properties.state === state);
  return calculateBounds(counties.flatMap(({ bbox }) => listCorners([bbox.west, bbox.south, bbox.east, bbox.north])));
}

/**
 * @param {object} project
 * @param {{sceneBounds: number[]|null, fix: object|null}} options
 * @returns {Array<number[]|null>} the options of useMapCamera: the project's content, the user's position, its state
 */
export function useInitialBounds(project, { sceneBounds, fix }) {
  const { data: stateBounds = null } = useQuery({
    queryKey: ['stateBounds', project.state],
    queryFn: () => loadStateBounds(project.state),
    enabled: !sceneBounds && !fix,
  });
  return [sceneBounds, fix && calculateBounds([[fix.lon, fix.lat]]), stateBounds];
}
