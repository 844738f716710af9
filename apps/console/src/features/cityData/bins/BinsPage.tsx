import { type Area, type BinInput, type BinRecord, binResource, MAX_CITY_PAGE_SIZE } from '@civic/contract';
import { Button, Group, Title } from '@mantine/core';
import { PrinterIcon, TrashIcon } from '@phosphor-icons/react';
import { type ReactElement } from 'react';
import { FilterSelect } from '../../../ui/FilterSelect';
import { formatQuantity } from '../../../ui/formatQuantity';
import { SelectionBar } from '../../../ui/SelectionControls';
import { useRowSelection } from '../../../ui/useRowSelection';
import { CityMap } from '../../city/CityMap';
import { useAreas } from '../../city/queries';
import { WardFilter } from '../../city/WardFilter';
import { RecordListPage } from '../list/RecordListPage';
import { useCityFilters } from '../list/useCityFilters';
import { useRecordListQuery } from '../queries';
import { COORDINATES_PROPERTY, createNearestAreaProperty, type RecordType } from '../recordType';
import { BinDialog } from './BinDialog';
import { LabelPreview } from './labels/BinLabel';
import { useOpenLabelTab } from './labels/labelSource';
import { useBinOfficersQuery } from './queries';

function createBinType(areas: Area[]): RecordType<BinRecord, BinInput> {
  return {
    resource: binResource,
    pagePath: '/bins',
    importDataset: 'bins',
    icon: TrashIcon,
    noun: 'bin',
    pluralNoun: 'bins',
    purpose: 'Residents scan a bin’s label, and its officer gets the complaint.',
    deactivationEffect: 'The app will no longer accept its label. Its open complaints stay open.',
    searchLabel: 'Search bin number',
    title: { label: 'Bin number', format: ({ id }) => id },
    properties: [
      createNearestAreaProperty(areas),
      { label: 'Ward', column: 'secondary', format: ({ wardNo }) => String(wardNo) },
      { label: 'Officer', column: 'primary', format: ({ officerName }) => officerName ?? 'No officer' },
      COORDINATES_PROPERTY,
    ],
    dialog: BinDialog,
  };
}

export function BinsPage(): ReactElement {
  const recordType = createBinType(useAreas());
  const { filters } = useCityFilters();
  const listedBins = useRecordListQuery(binResource, filters).data?.records ?? [];
  const activeBins = listedBins.filter(({ active }) => active);
  const selection = useRowSelection(activeBins, MAX_CITY_PAGE_SIZE);
  const openLabelTab = useOpenLabelTab();

  const printButton = (
    <Button
      variant="light"
      flex="none"
      leftSection={<PrinterIcon weight="bold" />}
      onClick={() => openLabelTab({ filters })}
    >
      Print labels
    </Button>
  );
  const selectionBar = (
    <SelectionBar
      selection={selection}
      actionLabel={`Print ${formatQuantity(selection.rows.length, 'label')}`}
      onAction={() => openLabelTab({ binIds: selection.rows.map(({ id }) => id) })}
    />
  );

  function renderDetails(bin: BinRecord): ReactElement {
    return (
      <>
        <CityMap label="Map" pinPosition={bin} pinIcon={TrashIcon} />
        {bin.active && (
          <div>
            <Group justify="space-between" mb="xs">
              <Title order={3}>Label</Title>
              <Button variant="subtle" size="compact-md" onClick={() => openLabelTab({ binIds: [bin.id] })}>
                Print this label
              </Button>
            </Group>
            <LabelPreview bin={bin} />
          </div>
        )}
      </>
    );
  }

  return (
    <RecordListPage
      title="Bins"
      recordType={recordType}
      extraAction={printButton}
      extraFilters={<BinFilters />}
      selection={selection}
      selectionBar={selectionBar}
      renderDetails={renderDetails}
    />
  );
}

function BinFilters(): ReactElement {
  const { filters, changeFilters } = useCityFilters();
  const officers = useBinOfficersQuery().data ?? [];

  return (
    <>
      <WardFilter value={filters.wardNo} onChange={(wardNo) => changeFilters({ wardNo })} />
      <FilterSelect
        label="Officer"
        resetLabel="All officers"
        fallbackLabel="One officer"
        options={[
          { value: 'none', label: 'No officer' },
          ...officers.map(({ uid, name }) => ({ value: uid, label: name })),
        ]}
        value={filters.officerUid}
        onChange={(officerUid) => changeFilters({ officerUid })}
      />
    </>
  );
}
