import type { TaxAccount } from '@civic/contract/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TileRow } from '../../ui/TileRow';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { TAX_TILES } from './taxTiles';

export function AccountHeading({ account, trailing }: { account: TaxAccount; trailing?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { type, assessmentNo, ownerName } = account;
  const separator = useIsNarrowWindow() ? '\n' : ' · ';

  return (
    <TileRow
      {...TAX_TILES[type]}
      title={t(`tax.types.${type}`)}
      description={assessmentNo + separator + ownerName}
      trailing={trailing}
    />
  );
}
