import { type BinRecord, DEFAULT_CITY_CONFIG } from '@civic/contract';
import { Box } from '@mantine/core';
import { LighthouseIcon } from '@phosphor-icons/react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useCityConfig } from '../../../city/queries';
import classes from './BinLabel.module.css';

/** The blank border that the QR standard requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

export function LabelPreview({ bin }: { bin: BinRecord }): ReactElement {
  return (
    <div className={classes.labelPreview}>
      <BinLabel bin={bin} />
    </div>
  );
}

export function BinLabel({ bin: { id, wardNo, qrPayload } }: { bin: BinRecord }): ReactElement {
  const { cityName } = useCityConfig() ?? DEFAULT_CITY_CONFIG;

  return (
    <figure aria-label={`Label of bin ${id}`} className={classes.label}>
      {/* Level H still scans when 30% of the code is dirty or torn. */}
      <QRCodeSVG
        aria-label="QR code"
        value={qrPayload}
        level="H"
        marginSize={QUIET_ZONE_MODULE_COUNT}
        className={classes.code}
      />
      <div>
        <div className={classes.city}>
          <LighthouseIcon size="6mm" weight="duotone" />
          {cityName}
        </div>
        Bin number · <span lang="te">కుండీ నంబర్</span>
        <Box className={classes.number} __vars={{ '--character-count': String(id.length) }}>
          {id}
        </Box>
        Ward · <span lang="te">వార్డు</span> {wardNo}
      </div>
      <div className={classes.callToAction}>
        <div>
          <b>Bin full?</b> Scan this with the Vizag Citizen app.
        </div>
        <div lang="te">
          <b>కుండీ నిండిందా?</b> Vizag Citizen యాప్‌తో స్కాన్ చేయండి.
        </div>
      </div>
    </figure>
  );
}
