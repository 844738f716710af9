import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { selectLanguage, useLanguage } from '../../i18n/i18n';
import { SegmentedControl } from '../../ui/SegmentedControl';

/** Each language is named in its own script, whichever language the app is in. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'te', label: 'తెలుగు' },
] as const;

export function LanguageSwitch({ variant }: { variant?: 'header' }): ReactElement {
  const { t } = useTranslation();
  const deviceServices = useDeviceServices();
  return (
    <SegmentedControl
      variant={variant}
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={(language) => selectLanguage(deviceServices, language)}
    />
  );
}
