import { MAX_PHOTO_COUNT } from '@civic/contract/phone';
import { MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDeviceServices } from '../../device/deviceServices';
import { Field, type FieldProps } from '../../ui/fields/Field';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTextColumnStyle } from '../../ui/windowSize';
import { CameraModal } from './CameraModal';
import { PhotoTile } from './PhotoTile';
import { usePhotoImport } from './usePhotoImport';

const MIN_CELL_WIDTH = 60;

/** The `photoIds` field of the surrounding FormProvider. */
export function PhotosField({
  maxCount = MAX_PHOTO_COUNT,
  ...fieldProps
}: Partial<FieldProps> & { maxCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useDeviceServices();
  const styles = useStyles();
  const colors = useColors();
  const { control, getValues } = useFormContext<{ photoIds: string[] }>();
  const { value: photoIds, onChange } = useController({ control, name: 'photoIds' }).field;
  const photoImport = usePhotoImport((photoId) => onChange([...getValues('photoIds'), photoId]));
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const sources = photoIds.map((photoId) => ({ photoId }));
  const remainingCount = maxCount - photoIds.length;

  return (
    <Field
      label={t('photos.label')}
      note={t('photos.optionalNote', { maxCount })}
      errorMessage={photoImport.isError ? t('photos.importFailed') : undefined}
      {...fieldProps}
    >
      <Row gap="sm" align="stretch" canWrap>
        {sources.map((source, index) => (
          <View key={source.photoId} style={styles.cell}>
            <PhotoTile source={source} allSources={sources} style={styles.photo} />
            <Touchable
              aria-label={t('photos.remove', { position: index + 1 })}
              onPress={() => onChange(photoIds.filter((id) => id !== source.photoId))}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <XIcon size={14} weight="bold" color={colors.onMedia} />
              </View>
            </Touchable>
          </View>
        ))}
        {photoImport.isPending && (
          <View style={[styles.cell, styles.sourceButton]}>
            <ActivityIndicator aria-label={t('photos.importing')} color={colors.primary} />
          </View>
        )}
        {!photoImport.isPending && remainingCount > 0 && (
          <>
            <SourceButton icon={CameraIcon} label={t('photos.camera')} onPress={() => setIsCameraOpen(true)} />
            <SourceButton
              icon={ImagesIcon}
              label={t('photos.gallery')}
              onPress={() => photoImport.mutate(photos.pickFromGallery(remainingCount))}
            />
          </>
        )}
      </Row>
      {isCameraOpen && (
        <CameraModal onCapture={(uri) => photoImport.mutate([uri])} onClose={() => setIsCameraOpen(false)} />
      )}
    </Field>
  );
}

function SourceButton({
  icon: SourceIcon,
  label,
  onPress,
}: {
  icon: Icon;
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const textColumnStyle = useTextColumnStyle(MIN_CELL_WIDTH);

  return (
    <Touchable onPress={onPress} style={[styles.cell, styles.sourceButton, textColumnStyle]}>
      <SourceIcon size={26} weight="duotone" color={useColors().primary} />
      <Text variant="label" color="primary" align="center" style={{ flexShrink: 0 }}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, flexBasis: MIN_CELL_WIDTH, minHeight: 96 },
  photo: { flex: 1 },
  sourceButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.mediaControl },
}));
