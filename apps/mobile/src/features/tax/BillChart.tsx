import { type BillLine, formatRupees } from '@civic/contract/phone';
import { radius, spacing } from '@civic/theme';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Entrance } from '../../ui/Entrance';
import { Column, Divider, Row } from '../../ui/layout';
import { MAX_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsSingleColumnWindow } from '../../ui/windowSize';
import { AMOUNT_NAMES, formatLineLabel } from './taxLabels';

const PLOT_HEIGHT = 128;
/** Each tick is a box of this height, centred on its value. */
const TICK_HEIGHT = 36;
const TICK_FRACTIONS = [1, 0.5, 0];
/** Fits a year's label at 100% text size. */
const MIN_YEAR_WIDTH = 62;

/** A pair of bars for each year. The legend gives the amounts of the selected year, initially the latest. */
export function BillChart({ lines }: { lines: BillLine[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(lines.length - 1);
  const [plotWidth, setPlotWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const selectedLine = lines[selectedIndex];
  const axisMaximum = getAxisMaximum(lines);
  // A whole number of years fills the plot, so that no bar or label is clipped.
  const fittingYearCount = Math.max(
    1,
    Math.floor(plotWidth / (MIN_YEAR_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE))),
  );
  const yearWidth = plotWidth / Math.min(lines.length, fittingYearCount);

  return (
    <Card style={styles.card}>
      {selectedLine && <Legend line={selectedLine} />}
      <Row gap="sm" align="flex-start">
        <Column aria-hidden justify="space-between" style={styles.axis}>
          {TICK_FRACTIONS.map((fraction) => (
            <Column key={fraction} justify="center" style={styles.tick}>
              <Text variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {formatRupees(axisMaximum * fraction)}
              </Text>
            </Column>
          ))}
        </Column>
        <Column isFlexible gap="xs">
          <Column justify="space-between" style={styles.gridLines}>
            {TICK_FRACTIONS.map((fraction) => (
              <Divider key={fraction} />
            ))}
          </Column>
          <ScrollView
            ref={scrollRef}
            horizontal
            persistentScrollbar
            snapToInterval={yearWidth}
            onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
            onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
          >
            {lines.map((line, index) => (
              <YearBars
                key={index}
                line={line}
                width={yearWidth}
                axisMaximum={axisMaximum}
                isSelected={index === selectedIndex}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </ScrollView>
          <Text variant="caption" color="textMuted" align="center">
            {t(lines.length > fittingYearCount ? 'tax.swipeForEarlierYears' : 'tax.financialYear')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** Rounds the largest amount up to one significant digit. */
function getAxisMaximum(lines: BillLine[]): number {
  const maxAmount = Math.max(10, ...lines.flatMap(({ demand, paid }) => [demand, paid]));
  const magnitude = 10 ** Math.floor(Math.log10(maxAmount));
  return Math.ceil(maxAmount / magnitude) * magnitude;
}

function Legend({ line }: { line: BillLine }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumnWindow();
  const yearStyle = isSingleColumn && styles.legendRow;
  const amountStyle = isSingleColumn ? styles.legendRow : styles.legendAmount;

  return (
    <Row gap={isSingleColumn ? 'xs' : 'md'} canWrap accessible>
      <Column style={yearStyle}>
        <Text variant="caption" color="textMuted">
          {t('tax.year')}
        </Text>
        <Text variant="bodyStrong">{line.year}</Text>
      </Column>
      {AMOUNT_NAMES.map((name) => (
        <Column key={name} style={amountStyle}>
          <Row gap="xs">
            <View style={[styles.swatch, styles[name]]} />
            <Text variant="caption" color="textMuted">
              {t(`tax.${name}`)}
            </Text>
          </Row>
          <Text variant="bodyStrong">{formatRupees(line[name])}</Text>
        </Column>
      ))}
    </Row>
  );
}

interface YearBarsProps {
  line: BillLine;
  width: number;
  axisMaximum: number;
  isSelected: boolean;
  onPress: () => void;
}

function YearBars({ line, width, axisMaximum, isSelected, onPress }: YearBarsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLineLabel(t, line)}
      onPress={onPress}
      style={[styles.year, { width }]}
    >
      <View style={styles.plot}>
        <Entrance effect="slide" style={styles.bars}>
          {AMOUNT_NAMES.map((name) => (
            <View
              key={name}
              style={[
                styles.bar,
                line[name] > 0 ? [styles[name], { height: (PLOT_HEIGHT * line[name]) / axisMaximum }] : styles.zeroBar,
              ]}
            />
          ))}
        </Entrance>
      </View>
      <View style={[styles.yearLabel, isSelected && styles.selectedYearLabel]}>
        <Text
          variant="caption"
          color={isSelected ? 'background' : 'textMuted'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {line.year}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.xs },
  legendAmount: { alignItems: 'flex-end', marginLeft: 'auto' },
  legendRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  axis: { height: PLOT_HEIGHT + TICK_HEIGHT },
  tick: { minHeight: TICK_HEIGHT },
  gridLines: { position: 'absolute', top: TICK_HEIGHT / 2, left: 0, right: 0, height: PLOT_HEIGHT + 1 },
  year: { alignItems: 'center', gap: spacing.sm, paddingTop: TICK_HEIGHT / 2, paddingBottom: spacing.xs },
  plot: { overflow: 'hidden' },
  bars: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 20, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  zeroBar: { height: 2, backgroundColor: colors.inputBorder },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  // One series is outlined and the other solid, so that they differ in more than colour.
  demand: { backgroundColor: colors.primaryTint, borderWidth: 1.5, borderColor: colors.primary },
  paid: { backgroundColor: colors.primary },
  yearLabel: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill },
  selectedYearLabel: { backgroundColor: colors.text },
}));
