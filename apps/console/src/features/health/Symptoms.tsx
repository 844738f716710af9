import type { StaffHealthUpdate, Symptom } from '@civic/contract';
import { Group, Stack } from '@mantine/core';
import { FlowerTulipIcon, SmileyIcon, ThermometerIcon, UserSoundIcon, WindIcon } from '@phosphor-icons/react';
import type { ComponentProps, ReactElement } from 'react';
import { ToneBadge } from '../../ui/ToneBadge';
import { UserText } from '../../ui/UserText';

const SYMPTOM_BADGES: Record<Symptom, ComponentProps<typeof ToneBadge>> = {
  fever: { label: 'Fever', icon: ThermometerIcon, tone: 'info' },
  cough: { label: 'Cough', icon: UserSoundIcon, tone: 'info' },
  breathlessness: { label: 'Breathlessness', icon: WindIcon, tone: 'warning' },
  lossOfSmell: { label: 'Loss of smell', icon: FlowerTulipIcon, tone: 'info' },
};

export function Symptoms({ entry: { symptoms, otherSymptom } }: { entry: StaffHealthUpdate }): ReactElement {
  if (symptoms.length === 0 && !otherSymptom) return <ToneBadge label="No symptoms" icon={SmileyIcon} tone="success" />;

  return (
    <Stack gap={2}>
      <Group gap="xs">
        {symptoms.map((symptom) => (
          <ToneBadge key={symptom} {...SYMPTOM_BADGES[symptom]} />
        ))}
      </Group>
      {otherSymptom && <UserText text={otherSymptom} />}
    </Stack>
  );
}
