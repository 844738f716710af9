import { ActionIcon, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { CaretLeftIcon, CaretRightIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { Dialog } from './Dialog';
import { Photo } from './Photo';
import classes from './Photo.module.css';

interface PhotoViewerProps {
  title: string;
  photoUrls: string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ title, photoUrls, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const photoUrl = photoUrls[index];

  function moveIndex(offset: number): void {
    setIndex((index + offset + photoUrls.length) % photoUrls.length);
  }
  useHotkeys([
    ['ArrowLeft', () => moveIndex(-1)],
    ['ArrowRight', () => moveIndex(1)],
  ]);

  return (
    <Dialog title={title} size={1040} onClose={onClose}>
      <div className={classes.enlarged}>{photoUrl && <Photo url={photoUrl} label={`${title} ${index + 1}`} />}</div>
      {photoUrls.length > 1 && (
        <Group justify="center" mt="lg">
          <ActionIcon variant="light" size="xl" aria-label="Previous photo" onClick={() => moveIndex(-1)}>
            <CaretLeftIcon weight="bold" />
          </ActionIcon>
          <Text role="status" fw={600}>
            {index + 1} of {photoUrls.length}
          </Text>
          <ActionIcon variant="light" size="xl" aria-label="Next photo" onClick={() => moveIndex(1)}>
            <CaretRightIcon weight="bold" />
          </ActionIcon>
        </Group>
      )}
    </Dialog>
  );
}
