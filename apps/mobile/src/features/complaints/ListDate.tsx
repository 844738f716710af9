import type { ReactElement } from 'react';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Text } from '../../ui/Text';

/** The date at the right end of a card's row of badges. */
export function ListDate({ instant }: { instant: string }): ReactElement {
  const { formatListDate } = useTimeFormat();

  return (
    <Text variant="caption" color="textMuted" style={{ marginLeft: 'auto' }}>
      {formatListDate(instant)}
    </Text>
  );
}
