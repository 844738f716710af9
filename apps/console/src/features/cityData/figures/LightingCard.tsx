import { formatPercentage, type LightingInput } from '@civic/contract';
import { Button, ColorSwatch, Group, Progress, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { getColor } from '../../../ui/cssVariables';
import { formatCount, formatQuantity } from '../../../ui/formatQuantity';
import classes from './CityFigures.module.css';
import { LightingDialog } from './LightingDialog';

const LIGHT_STATES = [
  { key: 'working', label: 'Working', color: getColor('primary') },
  { key: 'faulty', label: 'Faulty', color: getColor('rating') },
] as const;

export function LightingCard({ counts }: { counts: LightingInput | null }): ReactElement {
  const [isEditing, { open, close }] = useDisclosure();

  return (
    <section aria-label="Street lighting" className={classes.card}>
      <Stack p={18}>
        <Title order={2}>Street lighting</Title>
        {counts ? (
          <LightingSummary counts={counts} />
        ) : (
          <Text c="dimmed">No figures yet. Enter how many lights work.</Text>
        )}
        <Button variant="light" onClick={open}>
          {counts ? 'Update counts' : 'Enter counts'}
        </Button>
      </Stack>
      {isEditing && <LightingDialog counts={counts} onClose={close} />}
    </section>
  );
}

function LightingSummary({ counts }: { counts: LightingInput }): ReactElement {
  const totalCount = counts.working + counts.faulty;
  const workingFraction = totalCount && counts.working / totalCount;

  return (
    <>
      <div>
        <Text size="xl" fw={700} lh={1.2}>
          {formatPercentage(workingFraction)}
        </Text>
        <Text c="dimmed">working, of {formatQuantity(totalCount, 'light')}</Text>
      </div>
      <Progress aria-label="Working lights" size="lg" bg={getColor('rating')} value={100 * workingFraction} />
      {LIGHT_STATES.map(({ key, label, color }) => (
        <Group key={key} gap="sm">
          <ColorSwatch color={color} size={10} withShadow={false} />
          <Text flex={1}>{label}</Text>
          <Text fw={600}>{formatCount(counts[key])}</Text>
        </Group>
      ))}
    </>
  );
}
