import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { IconTile } from './IconTile';
import { StateMessage } from './StateMessage';

/** The result of a search that found nothing. It is small enough to fit above the keyboard. */
export function NoMatchState(props: { title: string; message: string }): ReactElement {
  const illustration = <IconTile icon={MagnifyingGlassIcon} tone="primary" size={64} />;
  return <StateMessage isCentered illustration={illustration} {...props} />;
}
