import { radius, spacing } from '@civic/theme';
import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { AreaField } from '../city/AreaField';
import { getLocalityName } from '../city/cityLabels';
import { useArea } from '../city/cityQueries';
import { useAddressMatch } from '../location/useGeocoding';
import type { ComplaintFormValues } from '../reporting/formValues';

/** The area with its locality and ward number. It follows the pin until the citizen picks an area. */
export function AreaFields(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = useFormContext<ComplaintFormValues>();
  const [location, areaId, isAreaPicked] = useWatch({ control, name: ['location', 'areaId', 'isAreaPicked'] });
  const pinAreaId = useAddressMatch(location).areaId;
  const area = useArea(areaId);

  useEffect(() => {
    if (isAreaPicked || pinAreaId === null || pinAreaId === areaId) return;
    setValue('areaId', pinAreaId, { shouldValidate: true });
  }, [areaId, isAreaPicked, pinAreaId, setValue]);

  return (
    <>
      <AreaField onPick={() => setValue('isAreaPicked', true)} />
      {area && (
        <Row gap="sm" align="stretch">
          <DerivedValue label={t('sanitation.locality')} text={getLocalityName(area, language)} />
          <DerivedValue label={t('sanitation.wardNo')} text={String(area.wardNo)} />
        </Row>
      )}
    </>
  );
}

function DerivedValue({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Column isFlexible accessible style={useStyles().box}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong">{text}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
