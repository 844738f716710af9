import { DEFAULT_CITY_CONFIG } from '@civic/contract';
import { Group, Text } from '@mantine/core';
import { LighthouseIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { getColor } from '../../ui/cssVariables';
import { useCityConfig } from './queries';

/** Drawn on the `header` colour. */
export function CityLogo(): ReactElement {
  const { cityName } = useCityConfig() ?? DEFAULT_CITY_CONFIG;
  return (
    <Group gap="sm" wrap="nowrap" c={getColor('onHeader')}>
      <LighthouseIcon size={32} weight="duotone" />
      <div>
        <Text size="lg" fw={600} lh={1.3}>
          {cityName}
        </Text>
        <Text size="sm" c={getColor('onHeaderMuted')}>
          City console
        </Text>
      </div>
    </Group>
  );
}
