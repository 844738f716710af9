import type { CityRecord } from '@civic/contract';
import { Button } from '@mantine/core';
import { PlusIcon } from '@phosphor-icons/react';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import { Page, ResultsCard } from '../../../ui/Page';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import type { RowSelection } from '../../../ui/useRowSelection';
import { ImportButton } from '../../imports/ImportButton';
import { SettingsPage } from '../../settings/SettingsPage';
import { useRecordListQuery, useRefreshCityData } from '../queries';
import type { RecordType } from '../recordType';
import { RecordFilters } from './RecordFilters';
import { RecordPanel } from './RecordPanel';
import { RecordResults } from './RecordResults';
import { getRecordPath } from './RecordRow';
import { useCityFilters } from './useCityFilters';

interface RecordListPageProps<Row extends CityRecord, Input> {
  recordType: RecordType<Row, Input>;
  /** Absent for a section of Settings. */
  title?: string;
  /** Shown before Import and Add. */
  extraAction?: ReactNode;
  views?: ReactNode;
  extraFilters?: ReactNode;
  /** If present, rows have checkboxes. */
  selection?: RowSelection;
  selectionBar?: ReactNode;
  /** Renders what the side panel shows below a record's properties. */
  renderDetails?: (record: Row) => ReactNode;
}

export function RecordListPage<Row extends CityRecord, Input>(props: RecordListPageProps<Row, Input>): ReactElement {
  const { recordType, title, extraAction, views, extraFilters, selection, selectionBar, renderDetails } = props;
  const { resource, pagePath, fixedFilters, importDataset, noun, dialog: RecordDialog } = recordType;
  const { id } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const query = useRecordListQuery(resource, { ...useCityFilters().filters, ...fixedFilters });
  const refreshCityData = useRefreshCityData();
  // The page owns the dialog, so its input survives a refresh that removes the row or empties the panel.
  const [editing, setEditing] = useState<{ record: Row | null } | null>(null);

  function showSavedRecord(record: Row): void {
    setEditing(null);
    if (record.id !== id) void navigate({ pathname: getRecordPath(pagePath, record), search });
  }

  const createButtons = (
    <>
      {importDataset && <ImportButton dataset={importDataset} onImported={refreshCityData} />}
      <Button flex="none" leftSection={<PlusIcon weight="bold" />} onClick={() => setEditing({ record: null })}>
        Add {noun}
      </Button>
    </>
  );
  const actions = (
    <>
      {extraAction}
      {createButtons}
    </>
  );
  const panel = id && (
    <RecordPanel
      key={id}
      recordType={recordType}
      id={id}
      listedRecord={query.data?.records.find((record) => record.id === id)}
      renderDetails={renderDetails}
      onEdit={(record) => setEditing({ record })}
      onClose={() => navigate({ pathname: pagePath, search })}
    />
  );
  const content = (
    <>
      {views}
      <RecordFilters recordType={recordType} totalCount={query.data?.totalCount}>
        {extraFilters}
      </RecordFilters>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <ResultsCard key={pagePath + search}>
        <RecordResults recordType={recordType} query={query} selection={selection} createButtons={createButtons} />
      </ResultsCard>
      {selectionBar}
      {editing && (
        <RecordDialog
          recordType={recordType}
          record={editing.record}
          onSaved={showSavedRecord}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );

  return title ? (
    <Page title={title} actions={actions} panel={panel}>
      {content}
    </Page>
  ) : (
    <SettingsPage actions={actions} panel={panel}>
      {content}
    </SettingsPage>
  );
}
