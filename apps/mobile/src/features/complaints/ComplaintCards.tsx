import {
  type ComplaintKind,
  type ComplaintSummary,
  type FollowedComplaint,
  getCategoryCode,
  isOverdue,
} from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { router } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../device/useNow';
import type { DraftOfType } from '../../drafts/draft';
import { useDraftStatus } from '../../drafts/useDraftStatus';
import { Badge } from '../../ui/Badge';
import { TouchableCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsSingleColumnWindow } from '../../ui/windowSize';
import { getCategoryTile } from '../city/categoryTiles';
import { useCategoryName, useLocalityLabel } from '../city/cityLabels';
import { getIdLabel } from './idLabel';
import { ListDate } from './ListDate';
import { StatusBadge } from './StatusBadge';

export function ComplaintCard({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const { t } = useTranslation();
  const { id, kind, createdAt } = complaint;
  // The line would otherwise break at a hyphen of the ID.
  const separator = useIsSingleColumnWindow() ? '\n' : ' · ';
  return (
    <ListCard
      subject={complaint}
      description={t(`complaints.kinds.${kind}`) + separator + getIdLabel(t, complaint)}
      badge={<ComplaintBadges complaint={complaint} />}
      createdAt={createdAt}
      path={`/complaint/${id}`}
    />
  );
}

export function FollowedCard({ complaint }: { complaint: FollowedComplaint }): ReactElement {
  return (
    <ListCard
      subject={complaint}
      description={useLocalityLabel(complaint.locality)}
      badge={<ComplaintBadges complaint={complaint} />}
      createdAt={complaint.createdAt}
      path={`/followed/${complaint.id}`}
    />
  );
}

function ComplaintBadges({ complaint }: { complaint: Pick<ComplaintSummary, 'status' | 'dueAt'> }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <StatusBadge status={complaint.status} />
      {isOverdue(complaint, now) && <Badge icon={ClockIcon} tone="danger" label={t('complaints.overdueBadge')} />}
    </>
  );
}

export function DraftCard({ draft }: { draft: DraftOfType<'complaint'> }): ReactElement {
  const { badge, explanation } = useDraftStatus(draft);
  const { content } = draft.payload;
  return (
    <ListCard
      subject={{ kind: content.kind, category: getCategoryCode(content) }}
      description={explanation}
      badge={<Badge {...badge} />}
      createdAt={draft.createdAt}
      path={`/submission/${draft.id}`}
    />
  );
}

interface ListCardProps {
  subject: { kind?: ComplaintKind; category: string };
  description: string;
  badge: ReactNode;
  createdAt: string;
  path: string;
}

function ListCard({ subject, description, badge, createdAt, path }: ListCardProps): ReactElement {
  const categoryName = useCategoryName(subject);
  const isSingleColumn = useIsSingleColumnWindow();
  return (
    <TouchableCard onPress={() => router.navigate(path)} style={{ padding: 14 }}>
      <Row gap="md" align="flex-start">
        {!isSingleColumn && <IconTile {...getCategoryTile(subject.category)} />}
        <Column isFlexible>
          <Text variant="bodyStrong">{categoryName}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
          <Row gap="xs" canWrap style={{ marginTop: spacing.sm }}>
            {badge}
            <ListDate instant={createdAt} />
          </Row>
        </Column>
      </Row>
    </TouchableCard>
  );
}
