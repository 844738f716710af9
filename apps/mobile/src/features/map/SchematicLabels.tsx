import type { Area } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { Text } from '../../ui/Text';
import { getLocalName } from '../city/cityLabels';
import { LABEL_HEIGHT, LABEL_WIDTH, layOutLabels } from './labelLayout';
import { convertToViewPoint, type Point, type Viewport } from './viewport';

const EDGE_MARGIN = LABEL_WIDTH / 2;

interface SchematicLabelsProps {
  viewport: Viewport;
  areas: readonly Area[];
  highlightedArea: Area | null;
  markerCenters: Point[];
  bottomInset: number;
}

/** Native text instead of SVG text, which does not shape Telugu conjuncts. Omits overlapping and cut labels. */
export function SchematicLabels(props: SchematicLabelsProps): ReactElement[] {
  const { viewport, areas, highlightedArea, markerCenters, bottomInset } = props;
  const language = useLanguage();
  const areasByPriority = highlightedArea ? [...new Set([highlightedArea, ...areas])] : areas;
  const labels = areasByPriority.map((area) => ({ ...convertToViewPoint(viewport, area), area }));
  const maxY = viewport.height - bottomInset - LABEL_HEIGHT;

  return layOutLabels(labels, markerCenters)
    .filter(({ x, y }) => x > EDGE_MARGIN && x < viewport.width - EDGE_MARGIN && y > 0 && y < maxY)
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
