import type { ReactElement } from 'react';
import { LanguageSynchronizer } from '../features/profile/LanguageSynchronizer';
import { MissingDetailsPrompt } from '../features/profile/MissingDetailsPrompt';
import { StackLayout } from './StackLayout';

export function CitizenLayout(): ReactElement {
  return (
    <>
      <StackLayout />
      <LanguageSynchronizer />
      <MissingDetailsPrompt />
    </>
  );
}
