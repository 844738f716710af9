import type { ComplaintKind } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { Field } from '../../ui/fields/Field';
import { TileOption } from '../../ui/fields/TileOption';
import { useStringField } from '../../ui/fields/useStringField';
import { Grid } from '../../ui/Grid';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { getCategoryTile } from '../city/categoryTiles';
import { getLocalName } from '../city/cityLabels';
import { useCategoriesQuery } from '../city/cityQueries';

interface CategoryGridProps {
  kind: ComplaintKind;
  label: string;
  /** Enough for the longest word of a category's name. */
  minTileWidth?: number;
  onSelect?: () => void;
}

/** The `category` field of the surrounding FormProvider, as one tile for each category of `kind`. */
export function CategoryGrid({ kind, label, minTileWidth = 108, onSelect }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, onChange } = useStringField('category');
  const { data, isPending, isLoadingError, refetch } = useCategoriesQuery();

  function selectCategory(code: string): void {
    onChange(code);
    onSelect?.();
  }

  return (
    <Field label={label}>
      {isLoadingError && (
        <Notice
          tone="warning"
          message={t('reporting.categoriesFailed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {isPending && (
        <Skeleton>
          <Grid columnCount={3} minColumnWidth={minTileWidth}>
            {[0, 1, 2].map((index) => (
              <SkeletonBlock key={index} height={104} />
            ))}
          </Grid>
        </Skeleton>
      )}
      {data && (
        <Column role="radiogroup" aria-label={label}>
          <Grid columnCount={3} minColumnWidth={minTileWidth}>
            {data
              .filter((category) => category.kind === kind)
              .map((category) => (
                <TileOption
                  key={category.code}
                  {...getCategoryTile(category.code)}
                  label={getLocalName(category, language)}
                  isSelected={category.code === value}
                  onPress={() => selectCategory(category.code)}
                />
              ))}
          </Grid>
        </Column>
      )}
    </Field>
  );
}
