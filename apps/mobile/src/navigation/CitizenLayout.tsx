import type { ReactElement } from 'react';
import { LanguageSynchronizer } from '../features/profile/LanguageSynchronizer';
import { MissingDetailsPrompt } from '../features/profile/MissingDetailsPrompt';
import { StackLayout } from './StackLayout';

import { useCityInformationPrefetch } from '../features/city/useCityInformationPrefetch';

/** A component of its own, so that the queries do not re-render the stack. */
function CityInformationPrefetcher(): null {
  useCityInformationPrefetch();
  return null;
}

export function CitizenLayout(): ReactElement {
  return (
    <>
      <StackLayout />
      <LanguageSynchronizer />
      <CityInformationPrefetcher />
      <MissingDetailsPrompt />
    </>
  );
}
