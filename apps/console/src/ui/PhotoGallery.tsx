import { getThumbnailUrl } from '@civic/contract';
import { UnstyledButton } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { Photo } from './Photo';
import classes from './Photo.module.css';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGalleryProps {
  title: string;
  photoUrls: string[];
  /** One for each photo. */
  captions?: string[];
}

export function PhotoGallery({ title, photoUrls, captions }: PhotoGalleryProps): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <div className={classes.gallery}>
      {photoUrls.map((photoUrl, index) => (
        <UnstyledButton key={photoUrl} className={classes.thumbnail} onClick={() => setOpenIndex(index)}>
          <Photo url={getThumbnailUrl(photoUrl)} label={`${title} ${index + 1}`} />
          {captions && <span className={classes.caption}>{captions[index]}</span>}
        </UnstyledButton>
      ))}
      {openIndex !== null && (
        <PhotoViewer title={title} photoUrls={photoUrls} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </div>
  );
}
