import { type AreaInput, type AreaRecord, areaResource } from '@civic/contract';
import { MapPinAreaIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { CityMap } from '../../city/CityMap';
import { WardFilter } from '../../city/WardFilter';
import { RecordListPage } from '../list/RecordListPage';
import { useCityFilters } from '../list/useCityFilters';
import { COORDINATES_PROPERTY, type RecordType } from '../recordType';
import { AreaDialog } from './AreaDialog';

const AREA_TYPE: RecordType<AreaRecord, AreaInput> = {
  resource: areaResource,
  pagePath: '/settings/areas',
  importDataset: 'areas',
  icon: MapPinAreaIcon,
  noun: 'area',
  pluralNoun: 'areas',
  purpose: 'Residents choose their area, and complaints take their address from one.',
  searchLabel: 'Search name, locality or PIN code',
  title: { label: 'Area', format: ({ name }) => name },
  subtitle: { label: 'Name in Telugu', format: ({ nameTelugu }) => nameTelugu },
  properties: [
    { label: 'Locality', column: 'secondary', format: ({ locality }) => locality },
    { label: 'Locality in Telugu', format: ({ localityTelugu }) => localityTelugu },
    { label: 'Ward', column: 'primary', format: ({ wardNo }) => String(wardNo) },
    { label: 'PIN code', column: 'secondary', format: ({ postcode }) => postcode },
    COORDINATES_PROPERTY,
  ],
  dialog: AreaDialog,
};

export function AreasPage(): ReactElement {
  const { filters, changeFilters } = useCityFilters();

  return (
    <RecordListPage
      recordType={AREA_TYPE}
      extraFilters={<WardFilter value={filters.wardNo} onChange={(wardNo) => changeFilters({ wardNo })} />}
      renderDetails={(area) => <CityMap label="Map" pinPosition={area} pinIcon={AREA_TYPE.icon} />}
    />
  );
}
