import { type FeedPhoto, hasPermission, type StaffComplaint, type StaffComplaintSummary } from '@civic/contract';
import { Group, Loader, Stack, Switch } from '@mantine/core';
import type { ReactElement } from 'react';
import { PhotoGallery } from '../../../ui/PhotoGallery';
import { SaveErrorNotice } from '../../../ui/SaveErrorNotice';
import { useOfficial } from '../../session/officialContext';
import { useFeedPhotoMutation } from '../actions/mutations';

interface ComplaintPhotosProps {
  summary: StaffComplaintSummary;
  /** Undefined until the full complaint has loaded. */
  complaint: StaffComplaint | undefined;
}

/** Shows the citizen's photos and, if `resolvedAt` is set, the photo of the latest Resolved event. */
export function ComplaintPhotos({ summary: { photoUrls }, complaint }: ComplaintPhotosProps): ReactElement | null {
  const official = useOfficial();
  const afterUrl =
    complaint?.resolvedAt && complaint.events.findLast(({ toStatus }) => toStatus === 'Resolved')?.photoUrl;
  if (photoUrls.length === 0) return null;

  return (
    <Stack gap="sm">
      {afterUrl ? (
        <PhotoGallery
          title="Before and after"
          photoUrls={[...photoUrls, afterUrl]}
          captions={[...photoUrls.map(() => 'Before'), 'After']}
        />
      ) : (
        <PhotoGallery title="Citizen's photo" photoUrls={photoUrls} />
      )}
      {hasPermission(official, 'assignComplaints') &&
        complaint?.feedPhotos.map((photo, index) => (
          <FeedPhotoSwitch
            key={photo.photoId}
            id={complaint.id}
            photo={photo}
            photoName={photoUrls.length > 1 ? `photo ${index + 1}` : "the citizen's photo"}
          />
        ))}
    </Stack>
  );
}

function FeedPhotoSwitch({ id, photo, photoName }: { id: string; photo: FeedPhoto; photoName: string }): ReactElement {
  const mutation = useFeedPhotoMutation(id);

  function togglePhoto(): void {
    if (!mutation.isPending) mutation.mutate({ ...photo, isHidden: !photo.isHidden });
  }

  return (
    <>
      <Group gap="sm">
        <Switch
          label={`Show ${photoName} to neighbours`}
          checked={!photo.isHidden}
          aria-busy={mutation.isPending}
          onChange={togglePhoto}
        />
        {mutation.isPending && <Loader size={14} />}
      </Group>
      {mutation.error && <SaveErrorNotice error={mutation.error} />}
    </>
  );
}
