import { type Coordinates, formatCoordinates, getPositionError, positionTextSchema } from '@civic/contract';
import { Stack } from '@mantine/core';
import { CrosshairSimpleIcon, type Icon } from '@phosphor-icons/react';
import { type ReactElement, useEffect } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useMapEvents } from 'react-leaflet';
import { type FieldProps, TextField } from '../../../ui/TextField';
import { BaseMap } from '../../city/BaseMap';
import { useAreas } from '../../city/queries';
import classes from './PositionField.module.css';

const CITY_ZOOM = 12;
const PIN_ZOOM = 14;

/** Returns the position that `text` holds, if it is in the city. */
export function useCityPosition(text: string): Coordinates | undefined {
  const areas = useAreas();
  const position = positionTextSchema.safeParse(text).data;
  return position && !getPositionError(areas, position) ? position : undefined;
}

/** A text field for `positionTextSchema`, with a map that shows and sets its value. */
export function PositionField<Values extends FieldValues, Output>({
  pinIcon,
  ...fieldProps
}: FieldProps<Values, Output> & { pinIcon: Icon }): ReactElement {
  const { field } = useController(fieldProps);
  const position = useCityPosition(field.value);

  return (
    <Stack gap="sm">
      <TextField {...fieldProps} label="Coordinates" placeholder="Click the map, or paste coordinates or a map link" />
      <div
        role="group"
        aria-label="Map. Move it with the arrow keys, and press Enter to place the pin."
        className={classes.picker}
      >
        <BaseMap
          className={classes.map}
          initialCenter={position}
          initialZoom={position ? PIN_ZOOM : CITY_ZOOM}
          pinPosition={position}
          pinIcon={pinIcon}
        >
          <PinControl position={position} onPick={(point) => field.onChange(formatCoordinates(point))} />
        </BaseMap>
        <div aria-hidden className={classes.keyboardGuide}>
          <span>Arrow keys move the map. Enter places the pin.</span>
          <CrosshairSimpleIcon size={32} />
        </div>
      </div>
    </Stack>
  );
}

/** Reports clicks and Enter on the map, and keeps `position` in view. */
function PinControl({ position, onPick }: { position?: Coordinates; onPick: (point: Coordinates) => void }): null {
  const map = useMapEvents({
    click: ({ latlng }) => onPick(latlng),
    keydown({ originalEvent: { key, target } }) {
      if (key === 'Enter' && target === map.getContainer()) onPick(map.getCenter());
    },
  });

  const { lat, lng } = position ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined || map.getBounds().contains([lat, lng])) return;
    map.panTo([lat, lng], { animate: false });
  }, [map, lat, lng]);
  return null;
}
