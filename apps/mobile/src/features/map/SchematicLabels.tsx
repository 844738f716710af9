import type { Area } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { Text } from '../../ui/Text';
import { getLocalName } from '../city/cityLabels';
import { convertToViewPoint, type Point, type Viewport } from './viewport';

const LABEL_WIDTH = 104;
const LABEL_HEIGHT = 36;
const EDGE_MARGIN = LABEL_WIDTH / 2;

/** Native text instead of SVG text, which does not shape Telugu conjuncts. Omits overlapping and cut labels. */
export function SchematicLabels({ viewport, areas }: { viewport: Viewport; areas: readonly Area[] }): ReactElement[] {
  const language = useLanguage();
  const labels: (Point & { area: Area })[] = [];
  for (const area of areas) {
    const { x, y } = convertToViewPoint(viewport, area);
    const hasOverlap = labels.some(
      (label) => Math.abs(label.x - x) < LABEL_WIDTH && Math.abs(label.y - y) < LABEL_HEIGHT,
    );
    if (!hasOverlap) labels.push({ x, y, area });
  }

  return labels
    .filter(
      ({ x, y }) => x > EDGE_MARGIN && x < viewport.width - EDGE_MARGIN && y > 0 && y < viewport.height - LABEL_HEIGHT,
    )
    .map(({ x, y, area }) => (
      <Text
        key={area.id}
        variant="captionStrong"
        color="textMuted"
        align="center"
        allowFontScaling={false}
        style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y }]}
      >
        {getLocalName(area, language)}
      </Text>
    ));
}

const styles = StyleSheet.create({ label: { position: 'absolute', width: LABEL_WIDTH, fontSize: 11 } });
