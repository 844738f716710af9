import type { Area, Language } from '@civic/contract/phone';
import { getLocalName } from './cityLabels';
import { normalizeSearchText } from './searchText';

/** Matches a ward number, or part of a name in either script. Case, spaces and punctuation are ignored. */
export function searchAreas(areas: readonly Area[], searchText: string): Area[] {
  const searchKey = createSearchKey(searchText);
  const wardNo = Number(/^(?:ward|వార్డు)?(\d+)$/.exec(searchKey)?.[1]);
  const wardMatches = areas.filter((area) => area.wardNo === wardNo);
  const nameMatches = areas.filter(({ name, nameTelugu, locality, localityTelugu }) =>
    [name, nameTelugu, locality, localityTelugu].some((text) => createSearchKey(text).includes(searchKey)),
  );
  return [...new Set([...wardMatches, ...nameMatches])];
}

/** Sorts by the name that is shown in `language`. */
export function sortAreas(areas: readonly Area[], language: Language): Area[] {
  const collator = new Intl.Collator(language);
  return [...areas].sort((first, second) =>
    collator.compare(getLocalName(first, language), getLocalName(second, language)),
  );
}

function createSearchKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s.,'’-]/g, '');
}
