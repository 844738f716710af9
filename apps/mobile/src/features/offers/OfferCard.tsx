import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { useAccount } from '../../session/useSession';
import { Button, type ButtonProps } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconTileProps } from '../../ui/IconTile';
import { Row } from '../../ui/layout';
import { TileRow } from '../../ui/TileRow';

interface OfferCardProps extends IconTileProps {
  /** The storage key that records "Not now". */
  dismissalKey: string;
  title: string;
  description: string;
  action: ButtonProps;
  style?: ViewStyle;
}

/** Explains a permission before the system asks for it. */
export function OfferCard({ dismissalKey, action, style, ...rowProps }: OfferCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { userStorage } = useAccount();
  const [isDismissed, setIsDismissed] = useState(() => userStorage.getValue(dismissalKey, z.boolean()));
  if (isDismissed) return null;

  function dismissOffer(): void {
    setIsDismissed(true);
    // If the phone's storage is full, the offer returns at the next visit.
    userStorage.setValue(dismissalKey, true).catch(() => undefined);
  }

  return (
    <Card style={style}>
      <TileRow {...rowProps} />
      <Row gap="sm" canWrap>
        <Button isCompact variant="secondary" {...action} style={styles.button} />
        <Button isCompact variant="text" label={t('common.notNow')} onPress={dismissOffer} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
