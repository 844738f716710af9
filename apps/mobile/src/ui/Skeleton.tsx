import { MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { Card } from './Card';
import { Column, Row } from './layout';
import { useColors } from './theme';

/** Groups placeholder shapes, which screen readers announce as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}

export function SkeletonBlock({ width, height }: { width?: DimensionValue; height: DimensionValue }): ReactElement {
  return <View style={{ width, height, borderRadius: radius.control, backgroundColor: useColors().border }} />;
}

/** The shape of a card with a caption and a headline. With `height`, a chart or a picture fills the rest. */
export function CardSkeleton({ height }: { height?: number }): ReactElement {
  return (
    <Card style={{ height, gap: spacing.sm }}>
      <SkeletonBlock width="40%" height={12} />
      <SkeletonBlock width="65%" height={20} />
      {height !== undefined && (
        <Column isFlexible style={{ marginTop: spacing.xs, opacity: 0.5 }}>
          <SkeletonBlock height="100%" />
        </Column>
      )}
    </Card>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  tileSize?: number;
  hasButtonRow?: boolean;
}

/** The shape of a list of cards with an icon tile, two lines and a badge. */
export function ListSkeleton({ rowCount = 5, tileSize = 44, hasButtonRow }: ListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_row, index) => (
        <Card key={index}>
          <Row gap="md" align="flex-start">
            <SkeletonBlock width={tileSize} height={tileSize} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="75%" height={16} />
              <SkeletonBlock width="50%" height={12} />
              <SkeletonBlock width={96} height={26} />
            </Column>
          </Row>
          {hasButtonRow && <SkeletonBlock height={MIN_TOUCH_TARGET} />}
        </Card>
      ))}
    </Skeleton>
  );
}
