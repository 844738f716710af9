import { MAX_UPLOAD_BYTES } from '@civic/contract';
import { Button, CloseButton, FileButton, Group, Image, Input, Text } from '@mantine/core';
import { CameraPlusIcon } from '@phosphor-icons/react';
import { type ReactElement, useEffect, useRef, useState } from 'react';

const SIZE_ERROR_MESSAGE = `Choose a photo smaller than ${MAX_UPLOAD_BYTES / 1_000_000} MB.`;

export interface SelectedPhoto {
  /** The idempotency key of the upload. */
  id: string;
  file: File;
}

interface PhotoFieldProps {
  label: string;
  value: SelectedPhoto | undefined;
  onChange: (photo: SelectedPhoto | undefined) => void;
}

export function PhotoField({ label, value, onChange }: PhotoFieldProps): ReactElement {
  const resetInputRef = useRef<() => void>(null);
  const [hasSizeError, setHasSizeError] = useState(false);

  function selectFile(file: File | null): void {
    if (!file) return;
    const isTooLarge = file.size > MAX_UPLOAD_BYTES;
    setHasSizeError(isTooLarge);
    if (!isTooLarge) onChange({ id: crypto.randomUUID(), file });
    // A file input fires no change event when the file that it already holds is chosen again.
    resetInputRef.current?.();
  }

  return (
    <Input.Wrapper label={label} labelElement="div" error={hasSizeError && SIZE_ERROR_MESSAGE}>
      <Group wrap="nowrap">
        <FileButton accept="image/jpeg,image/png,image/webp" resetRef={resetInputRef} onChange={selectFile}>
          {(buttonProps) => (
            <Button {...buttonProps} variant="light" leftSection={<CameraPlusIcon weight="bold" />}>
              {value ? 'Change photo' : 'Add photo'}
            </Button>
          )}
        </FileButton>
        {value && (
          <>
            <FilePreview file={value.file} />
            <Text flex={1} truncate>
              {value.file.name}
            </Text>
            <CloseButton aria-label="Remove photo" onClick={() => onChange(undefined)} />
          </>
        )}
      </Group>
    </Input.Wrapper>
  );
}

function FilePreview({ file }: { file: File }): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  useEffect(() => {
    const objectUrl = URL.createObjectURL(file);
    imageRef.current?.setAttribute('src', objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [file]);
  return <Image ref={imageRef} alt="" w={56} h={42} radius="md" />;
}
