import type { ReactElement } from 'react';
import { AssignDialog } from './AssignDialog';
import type { ComplaintAction } from './availableActions';
import { CorrectDialog } from './CorrectDialog';
import { ResolveDialog } from './ResolveDialog';
import { StartWorkDialog } from './StartWorkDialog';

export function ActionDialog({ action, onClose }: { action: ComplaintAction; onClose: () => void }): ReactElement {
  switch (action.kind) {
    case 'assign':
    case 'reassign':
      return <AssignDialog complaint={action.complaint} onClose={onClose} />;
    case 'startWork':
      return <StartWorkDialog complaint={action.complaint} onClose={onClose} />;
    case 'correct':
      return <CorrectDialog complaint={action.complaint} onClose={onClose} />;
    case 'resolve':
      return <ResolveDialog complaint={action.complaint} onClose={onClose} />;
  }
}
