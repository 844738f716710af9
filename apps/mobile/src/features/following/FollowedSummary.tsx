import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { DetailRow } from '../../ui/DetailRow';
import { Column, Row } from '../../ui/layout';
import { TileRow } from '../../ui/TileRow';
import { getCategoryTile } from '../city/categoryTiles';
import { useCategoryName, useLocalityLabel } from '../city/cityLabels';
import { ProgressSteps } from '../complaints/ProgressSteps';
import { StatusBadge } from '../complaints/StatusBadge';
import { useDueText } from '../complaints/useDueText';
import type { KnownComplaint } from './followingQueries';

/** Shows only the fields that a citizen may read of another user's complaint. */
export function FollowedSummary({ complaint }: { complaint: KnownComplaint }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const categoryName = useCategoryName(complaint);
  const localityLabel = useLocalityLabel(complaint.locality);
  const dueText = useDueText(complaint);

  return (
    <>
      <TileRow {...getCategoryTile(complaint.category)} title={categoryName} description={localityLabel} />
      <Row gap="md">
        <StatusBadge status={complaint.status} />
        <Column isFlexible>
          <ProgressSteps status={complaint.status} />
        </Column>
      </Row>
      <DetailRow
        icon={CalendarBlankIcon}
        text={t('following.reportedAt', { time: formatDateTime(complaint.createdAt) })}
      />
      {dueText && <DetailRow icon={ClockIcon} {...dueText} />}
    </>
  );
}
