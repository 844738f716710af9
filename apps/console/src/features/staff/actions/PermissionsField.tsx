import { type OfficialFormValues, PERMISSIONS } from '@civic/contract';
import { Checkbox, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { PERMISSION_DETAILS } from '../labels';

const CHECKBOX_STYLES = {
  label: { fontSize: 'var(--mantine-font-size-md)', fontWeight: 600 },
  description: { marginTop: 0, fontSize: 'var(--mantine-font-size-sm)' },
};

export function PermissionsField(): ReactElement {
  const { field } = useController<OfficialFormValues, 'permissions'>({ name: 'permissions' });
  return (
    <Checkbox.Group {...field} label="Permissions" description="Field officers need none to see their own tasks.">
      <Stack gap="sm" mt="md">
        {PERMISSIONS.map((permission) => (
          <Checkbox
            key={permission}
            value={permission}
            label={PERMISSION_DETAILS[permission].label}
            description={PERMISSION_DETAILS[permission].description}
            styles={CHECKBOX_STYLES}
          />
        ))}
      </Stack>
    </Checkbox.Group>
  );
}
