import type { Connection } from '@civic/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services';
import type { SelectedFile } from './FileField';

/** Previews `file` again whenever `choices` change. Meanwhile the same file's last preview stays in view. */
export function usePreviewQuery<Preview>(
  file: SelectedFile | undefined,
  choices: object,
  fetchPreview: (connection: Connection, content: Blob) => Promise<Preview>,
): UseQueryResult<Preview> {
  const { connection } = useServices();
  return useQuery({
    queryKey: ['filePreview', file?.id, choices],
    queryFn: file ? ({ signal }) => fetchPreview({ ...connection, signal }, file.content) : skipToken,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === file?.id ? previousData : undefined,
    // Each request uploads the file, so none is sent in the background.
    staleTime: 'static',
    refetchOnWindowFocus: false,
    retry: false,
    gcTime: 0,
  });
}
