import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '@civic/contract';
import { Button, FileButton, Text } from '@mantine/core';
import { randomId, useWindowEvent } from '@mantine/hooks';
import { FileArrowUpIcon, FileTextIcon } from '@phosphor-icons/react';
import { type ReactElement, useRef, useState } from 'react';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import classes from './FileField.module.css';

export interface SelectedFile {
  /** Differs each time that a file is chosen, so that a corrected file is checked again. */
  id: string;
  name: string;
  /** A copy, so that what is saved is what was previewed, even if the file changes on disk. */
  content: Blob;
}

interface FileFieldProps {
  accept: string;
  /** Names the formats and limits. */
  hint: string;
  isDisabled: boolean;
  value: SelectedFile | undefined;
  onChange: (file: SelectedFile) => void;
}

export function FileField({ accept, hint, isDisabled, value, onChange }: FileFieldProps): ReactElement {
  const resetInputRef = useRef<() => void>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [refusal, setRefusal] = useState<{ title: string; message: string }>();

  async function selectFile(file: File | null | undefined): Promise<void> {
    if (!file || isDisabled) return;
    // A file input fires no change event when the file that it already holds is chosen again.
    resetInputRef.current?.();
    if (file.size > MAX_IMPORT_BYTES) {
      return setRefusal({
        title: `${file.name} is too large`,
        message: `Choose a file of up to ${MAX_IMPORT_MEGABYTES} MB.`,
      });
    }
    try {
      onChange({ id: randomId(), name: file.name, content: new Blob([await file.arrayBuffer()]) });
      setRefusal(undefined);
    } catch {
      setRefusal({ title: `Can't open ${file.name}`, message: 'Close it in other programs and choose it again.' });
    }
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') void selectFile(event.dataTransfer?.files[0]);
  }

  // The whole window takes the drop: the browser would otherwise open a file that misses the field.
  useWindowEvent('dragover', handleDrag);
  useWindowEvent('dragleave', handleDrag);
  useWindowEvent('drop', handleDrag);

  return (
    <>
      <div className={classes.dropArea} data-empty={!value} data-dragging={isDragging}>
        <IconTile icon={value ? FileTextIcon : FileArrowUpIcon} size={value ? 40 : 48} />
        {value ? (
          <Text fw={600} flex={1} truncate>
            {value.name}
          </Text>
        ) : (
          <div>
            <Text fw={600}>Drop a file here</Text>
            <Text size="sm" c="dimmed">
              {hint}
            </Text>
          </div>
        )}
        <FileButton accept={accept} resetRef={resetInputRef} onChange={(file) => void selectFile(file)}>
          {(buttonProps) => (
            <Button
              {...buttonProps}
              data-autofocus
              variant={value ? 'light' : 'filled'}
              size={value ? 'sm' : 'md'}
              disabled={isDisabled}
            >
              {value ? 'Change file' : 'Choose file'}
            </Button>
          )}
        </FileButton>
      </div>
      {refusal && (
        <Notice tone="danger" title={refusal.title}>
          {refusal.message}
        </Notice>
      )}
    </>
  );
}
