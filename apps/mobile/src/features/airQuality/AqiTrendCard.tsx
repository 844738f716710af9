import { formatInstant, getCityHourStart, type SensorSummary } from '@civic/contract/phone';
import { subHours } from 'date-fns/subHours';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { AreaPlot } from '../../ui/charts/AreaPlot';
import { FigureList } from '../../ui/charts/FigureList';
import { SeriesChart } from '../../ui/charts/SeriesChart';
import { formatAqi } from './formatAqi';

export function AqiTrendCard({ sensor: { hourlyAqi, readAt } }: { sensor: SensorSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatRecentTime } = useTimeFormat();
  const [isListVisible, setIsListVisible] = useState(false);
  const points = hourlyAqi.map((value, index) => {
    const hourStart = subHours(getCityHourStart(readAt), hourlyAqi.length - 1 - index);
    return {
      label: formatRecentTime(hourStart),
      axisLabel: formatInstant(hourStart, 'hour', language),
      value,
      valueText: formatAqi(t, value),
    };
  });

  return (
    <Card>
      <SeriesChart plot={AreaPlot} points={points} color="primary" unitLabel={t('airQuality.trendUnit')} />
      <Button
        isCompact
        variant="secondary"
        label={t(isListVisible ? 'airQuality.hideFigures' : 'airQuality.showFigures')}
        onPress={() => setIsListVisible(!isListVisible)}
      />
      {isListVisible && <FigureList points={[...points].reverse()} />}
    </Card>
  );
}
