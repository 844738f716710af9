import { spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { TouchableCard } from '../Card';
import { IconTile, type IconTileProps } from '../IconTile';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { useIsSingleColumnWindow } from '../windowSize';

interface TileOptionProps extends IconTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button with an icon, for a Grid. */
export function TileOption({ label, isSelected, onPress, ...tileProps }: TileOptionProps): ReactElement {
  const styles = useStyles();
  const isRow = useIsSingleColumnWindow();
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isRow && styles.row, isSelected && styles.selected]}
    >
      <IconTile size={48} {...tileProps} />
      <Text variant="label" align={isRow ? undefined : 'center'}>
        {label}
      </Text>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 5,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  selected: { borderColor: colors.primary },
}));
