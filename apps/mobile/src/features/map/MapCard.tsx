import { type Coordinates, formatCoordinates } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { PinMap } from './PinMap';

interface MapCardProps {
  position: Coordinates;
  title: string;
  description: string;
  /** A tap on the map also runs it. */
  action?: { label: string; onPress: () => void };
}

export function MapCard({ position, title, description, action }: MapCardProps): ReactElement {
  return (
    <Card isFlush>
      <Pressable aria-hidden tabIndex={-1} disabled={!action} onPress={action?.onPress}>
        <View style={styles.map}>
          <PinMap key={formatCoordinates(position)} initialCenter={position} pin={position} />
        </View>
      </Pressable>
      <Row gap="md" style={styles.caption}>
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted" selectable>
            {description}
          </Text>
        </Column>
        {action && <TextLink {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 124, pointerEvents: 'none' },
  caption: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
