import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { suggestSite } from '../../location/suggestSite.js';

// About 10 m, so that the jitter of a fix does not repeat the lookup every second.
const KEY_DECIMAL_COUNT = 4;

/**
 * @param {{lat: number, lon: number}|null} coordinates
 * @param {object} project
 * @returns {{state: string, region: string}} the project's until there is a position; kept when the position is lost
 */
export function useSuggestedSite(coordinates, project) {
  const projectSite = { state: project.state, region: project.region };
  const position = coordinates && {
    lat: round(coordinates.lat, KEY_DECIMAL_COUNT),
    lon: round(coordinates.lon, KEY_DECIMAL_COUNT),
  };

  const { data } = useQuery({
    queryKey: ['suggestedSite', position, projectSite],
    queryFn: () => suggestSite(position, projectSite),
    enabled: position !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? projectSite;
}
