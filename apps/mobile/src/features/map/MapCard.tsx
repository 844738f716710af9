import { type Coordinates, formatCoordinates } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { useTextColumnStyle } from '../../ui/windowSize';
import { PinMap } from './PinMap';

const MIN_TEXT_WIDTH = 130;

interface MapCardProps {
  position: Coordinates;
  title: string;
  description: string;
  /** A tap on the map also runs it. */
  action?: { label: string; onPress: () => void };
}

export function MapCard({ position, title, description, action }: MapCardProps): ReactElement {
  const textColumnStyle = useTextColumnStyle(MIN_TEXT_WIDTH);

  return (
    <Card isFlush>
      <Pressable aria-hidden tabIndex={-1} disabled={!action} onPress={action?.onPress}>
        <View style={styles.map}>
          <PinMap key={formatCoordinates(position)} initialCenter={position} pin={position} />
        </View>
      </Pressable>
      <Row canWrap style={styles.caption}>
        <Column style={textColumnStyle}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted" selectable>
            {description}
          </Text>
        </Column>
        {action && <TextLink isInline={false} align="right" {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 124, pointerEvents: 'none' },
  caption: {
    minHeight: 64,
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
