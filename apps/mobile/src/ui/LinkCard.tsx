import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { TouchableCard } from './Card';
import type { IconTileProps } from './IconTile';
import { useColors } from './theme';
import { TileRow } from './TileRow';

interface LinkCardProps extends IconTileProps {
  title: string;
  description?: string;
  onPress: () => void;
}

export function LinkCard({ onPress, ...rowProps }: LinkCardProps): ReactElement {
  const colors = useColors();
  return (
    <TouchableCard aria-label={rowProps.title} accessibilityHint={rowProps.description} onPress={onPress}>
      <TileRow {...rowProps} trailing={<CaretRightIcon size={20} color={colors.textMuted} />} />
    </TouchableCard>
  );
}
