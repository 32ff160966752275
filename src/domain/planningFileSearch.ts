import { groupByKey } from './collections';
import {
  PLANNING_FILE_CATEGORIES,
  type PlanningFile,
  type PlanningFileCategory,
} from './planningDocument';
import { createTextMatcher, normalizeText } from './text';

export type PlanningFileGroup = { category: PlanningFileCategory; files: PlanningFile[] };

/**
 * Returns a function that groups the files whose title or category name contains every word of
 * `searchText`. Empty groups are left out.
 */
export function createPlanningFileSearch(
  files: PlanningFile[],
  getCategoryName: (category: PlanningFileCategory) => string,
): (searchText: string) => PlanningFileGroup[] {
  const filesByCategory = groupByKey(files, (file) => file.category);
  const indexedGroups = PLANNING_FILE_CATEGORIES.map((category) => {
    const categoryName = getCategoryName(category);
    const entries = (filesByCategory.get(category) ?? []).map((file) => ({
      file,
      text: normalizeText(`${file.title} ${categoryName}`),
    }));
    return { category, entries };
  });

  return (searchText) => {
    const isMatch = createTextMatcher(searchText);
    const groups = indexedGroups.map(({ category, entries }) => ({
      category,
      files: entries.filter(({ text }) => isMatch(text)).map(({ file }) => file),
    }));
    return groups.filter((group) => group.files.length > 0);
  };
}
