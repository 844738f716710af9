import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDeviceServices } from '../../device/deviceServices';
import { useAccount } from '../../session/useSession';

const IMPORT_MUTATION_KEY = ['importPhotos'];

/** Compresses images into the user's photo directory, and calls `onImport` with the id of each. */
export function usePhotoImport(
  onImport: (photoId: string) => void,
): UseMutationResult<void, Error, string[] | Promise<string[]>> {
  const { system } = useDeviceServices();
  const { photoDirectory } = useAccount();
  return useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    async mutationFn(sourceUris) {
      // One at a time: a low-memory phone cannot hold several decoded photos.
      for (const sourceUri of await sourceUris) {
        const photoId = system.createUuid();
        await photoDirectory.importPhoto(sourceUri, photoId);
        onImport(photoId);
      }
    },
  });
}

/** A form must not be submitted while this is true, or it would lack the photo. */
export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}
