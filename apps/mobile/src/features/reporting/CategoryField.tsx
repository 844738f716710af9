import type { ComplaintKind } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { TextLink } from '../../ui/TextLink';
import { TileRow } from '../../ui/TileRow';
import { getCategoryTile } from '../city/categoryTiles';
import { getLocalName } from '../city/cityLabels';
import { useCategoriesQuery } from '../city/cityQueries';
import { CategoryGrid } from './CategoryGrid';
import type { ComplaintFormValues } from './formValues';

const HOURS_PER_DAY = 24;

/** A CategoryGrid that collapses to one card, with the city's time target, once a category is chosen. */
export function CategoryField({ kind }: { kind: ComplaintKind }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const code = useWatch<ComplaintFormValues, 'category'>({ name: 'category' });
  const category = useCategoriesQuery().data?.find((candidate) => candidate.code === code);
  const [isChanging, setIsChanging] = useState(false);

  if (!category || isChanging)
    return <CategoryGrid kind={kind} label={t('reporting.categoryLabel')} onSelect={() => setIsChanging(false)} />;
  return (
    <Card style={{ paddingVertical: spacing.md }}>
      <TileRow
        {...getCategoryTile(code)}
        title={getLocalName(category, language)}
        description={category.dueHours === null ? undefined : formatTimeTarget(t, category.dueHours)}
        isTrailingWide
        trailing={<TextLink isInline={false} label={t('common.change')} onPress={() => setIsChanging(true)} />}
      />
    </Card>
  );
}

function formatTimeTarget(t: TFunction, dueHours: number): string {
  const dayCount = dueHours / HOURS_PER_DAY;
  return Number.isInteger(dayCount) && dayCount > 1
    ? t('reporting.aimDays', { dayCount })
    : t('reporting.aimHours', { count: dueHours });
}
