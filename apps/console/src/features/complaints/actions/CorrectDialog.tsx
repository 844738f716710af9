import { type Category, formatCityDateTime, getDueAt, isCorrectableKind } from '@civic/contract';
import { InfoIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { useNow } from '../../../services';
import { SearchSelect } from '../../../ui/FilterSelect';
import { Notice } from '../../../ui/Notice';
import { useCategories, useWardOptions } from '../../city/queries';
import { getCategoryOptions } from '../labels';
import { type ActionDialogProps, ActionForm } from './ActionForm';
import { useCorrectMutation } from './mutations';

export function CorrectDialog({ complaint, onClose }: ActionDialogProps): ReactElement {
  const now = useNow();
  const mutation = useCorrectMutation(complaint.id);
  const categories = useCategories();
  const wardOptions = useWardOptions();
  const [wardNo, setWardNo] = useState(complaint.wardNo);
  const [categoryCode, setCategoryCode] = useState<string | null>(complaint.category);

  // Only changed fields are sent, so a correction of the other field by another supervisor is kept.
  const newWardNo = wardNo !== null && wardNo !== complaint.wardNo ? wardNo : undefined;
  const newCategory = categories.find(({ code }) => code === categoryCode && code !== complaint.category);
  const hasChange = newWardNo !== undefined || newCategory !== undefined;
  const canChangeCategory = isCorrectableKind(complaint.kind);

  function saveCorrection(): void {
    if (hasChange) mutation.mutate({ wardNo: newWardNo, category: newCategory?.code }, { onSuccess: onClose });
    else onClose();
  }

  return (
    <ActionForm
      title="Correct ward or category"
      submitLabel="Save"
      complaint={complaint}
      mutation={mutation}
      onSubmit={saveCorrection}
      onClose={onClose}
    >
      <SearchSelect<number>
        data-autofocus
        label="Ward"
        placeholder="Outside the city"
        data={wardOptions}
        value={wardNo}
        onChange={setWardNo}
      />
      <SearchSelect
        label="Category"
        description={!canChangeCategory && "A complaint made from a bin's label keeps its category."}
        disabled={!canChangeCategory}
        data={getCategoryOptions(
          categories.filter(({ kind, code }) => isCorrectableKind(kind) || code === complaint.category),
        )}
        value={categoryCode}
        onChange={setCategoryCode}
      />
      {hasChange && (
        <Notice tone="info" icon={InfoIcon} title="What changes">
          {newWardNo && <div>The address becomes the nearest area in Ward {newWardNo}. The pin stays.</div>}
          {newCategory && <div>{describeCategory(newCategory, complaint.createdAt, now)}</div>}
          {complaint.assigneeName && <div>It stays with {complaint.assigneeName} until you reassign it.</div>}
        </Notice>
      )}
    </ActionForm>
  );
}

function describeCategory(category: Category, createdAt: string, now: Date): string {
  const dueAt = getDueAt(category, new Date(createdAt));
  const dueText = dueAt ? `is due ${formatCityDateTime(dueAt, now, 'en')}` : 'has no due time';
  return `It belongs to ${category.department} and ${dueText}.`;
}
