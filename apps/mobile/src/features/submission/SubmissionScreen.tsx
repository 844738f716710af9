import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useDrafts } from '../../drafts/useDrafts';
import { AcceptedSubmission } from './AcceptedSubmission';
import { UnsentSubmission } from './UnsentSubmission';

/** Follows a complaint from the moment it is stored on the phone until it has its ID. */
export function SubmissionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const draft = useDrafts('complaint').find((candidate) => candidate.id === id);
  return draft ? <UnsentSubmission draft={draft} /> : <AcceptedSubmission id={id} />;
}
