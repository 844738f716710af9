import { type Area, type PoiInput, type PoiKind, poiKindSchema, type PoiRecord, poiResource } from '@civic/contract';
import { upperFirst } from '@mantine/hooks';
import { BuildingsIcon, type Icon, PhoneIcon, ToiletIcon, WifiHighIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useLocation, useParams } from 'react-router';
import { formatQuantity } from '../../../ui/formatQuantity';
import { ViewChips } from '../../../ui/ViewChips';
import { CityMap } from '../../city/CityMap';
import { useAreas } from '../../city/queries';
import { NotFoundPage } from '../../layout/NotFoundPage';
import { RecordListPage } from '../list/RecordListPage';
import { COORDINATES_PROPERTY, createNearestAreaProperty, type RecordProperty, type RecordType } from '../recordType';
import { PlaceDialog } from './PlaceDialog';
import { ToiletComments } from './ToiletComments';

const KIND_APPEARANCES: Record<PoiKind, { icon: Icon; noun: string; pluralNoun: string }> = {
  wifi: { icon: WifiHighIcon, noun: 'hotspot', pluralNoun: 'hotspots' },
  callbox: { icon: PhoneIcon, noun: 'call box', pluralNoun: 'call boxes' },
  toilet: { icon: ToiletIcon, noun: 'toilet', pluralNoun: 'toilets' },
  keyLocation: { icon: BuildingsIcon, noun: 'key location', pluralNoun: 'key locations' },
};

const RATING_PROPERTY: RecordProperty<PoiRecord> = {
  label: 'Rating',
  column: 'secondary',
  format: ({ averageRating, ratingCount }) =>
    averageRating === null
      ? 'No recent ratings'
      : `${averageRating.toFixed(1)} of 5 · ${formatQuantity(ratingCount, 'rating')}`,
};

function createPlaceType(kind: PoiKind, areas: Area[]): RecordType<PoiRecord, PoiInput> {
  return {
    ...KIND_APPEARANCES[kind],
    resource: poiResource,
    pagePath: `/places/${kind}`,
    fixedFilters: { kind },
    importDataset: kind,
    purpose: `Residents find ${KIND_APPEARANCES[kind].pluralNoun} under Nearby in the app.`,
    deactivationEffect: 'Residents will no longer see it in the app.',
    searchLabel: 'Search name or details',
    title: { label: 'Name', format: ({ name }) => name },
    subtitle: { label: 'Details', format: ({ details }) => details },
    properties: [
      { label: 'Name in Telugu', column: 'secondary', format: ({ nameTelugu }) => nameTelugu },
      { label: 'Details in Telugu', format: ({ detailsTelugu }) => detailsTelugu },
      createNearestAreaProperty(areas),
      COORDINATES_PROPERTY,
      ...(kind === 'toilet' ? [RATING_PROPERTY] : []),
    ],
    dialog: PlaceDialog,
  };
}

export function PlacesPage(): ReactElement {
  const areas = useAreas();
  const { search } = useLocation();
  const kind = poiKindSchema.default('wifi').safeParse(useParams().kind).data;
  if (!kind) return <NotFoundPage />;

  const views = poiKindSchema.options.map((option) => ({
    label: upperFirst(KIND_APPEARANCES[option].pluralNoun),
    to: { pathname: `/places/${option}`, search },
    isCurrent: option === kind,
  }));

  return (
    <RecordListPage
      title="Places"
      recordType={createPlaceType(kind, areas)}
      views={<ViewChips views={views} />}
      renderDetails={(place) => (
        <>
          <CityMap label="Map" pinPosition={place} pinIcon={KIND_APPEARANCES[place.kind].icon} />
          {place.kind === 'toilet' && <ToiletComments toiletId={place.id} />}
        </>
      )}
    />
  );
}
