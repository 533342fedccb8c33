import { maxBy } from 'es-toolkit';
import { useProjectSummaries } from '../../hooks/useRecords.js';
import { useSetting } from '../../hooks/useSetting.js';

const REGION_WITHOUT_PROJECTS = 'NCNE';

/** @returns {[string, (region: string) => void]} the region of plant ratings: the latest project's until one is chosen */
export function useLibraryRegion() {
  const { data: projects = [] } = useProjectSummaries();
  const latestProject = maxBy(projects, (project) => Date.parse(project.updatedAt));
  return useSetting('libraryRegion', latestProject?.region ?? REGION_WITHOUT_PROJECTS);
}
