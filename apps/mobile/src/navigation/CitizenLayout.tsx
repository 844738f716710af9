import type { ReactElement } from 'react';
import { useCityInformationPrefetch } from '../features/city/useCityInformationPrefetch';
import { MissingDetailsPrompt } from '../features/profile/MissingDetailsPrompt';
import { StackLayout } from './StackLayout';

/** A component of its own, so that the queries do not re-render the stack. */
function CityInformationPrefetcher(): null {
  useCityInformationPrefetch();
  return null;
}

export function CitizenLayout(): ReactElement {
  return (
    <>
      <StackLayout />
      <CityInformationPrefetcher />
      <MissingDetailsPrompt />
    </>
  );
}
