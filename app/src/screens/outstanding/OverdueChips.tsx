import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chips';
import { FormField } from '../../components/FormField';
import { AGEING_BUCKETS, ALL_DAYS, type OverdueRange } from '../../features/outstanding/ageing';
import { customRangeSchema } from '../../features/outstanding/customRange';
import { formatOverdueRange } from '../../features/outstanding/outstandingLabels';

const PRESET_RANGES = [ALL_DAYS, ...AGEING_BUCKETS];

interface CustomRangeFormProps {
  initialRange: OverdueRange | null;
  onSubmit(range: OverdueRange): void;
}

function CustomRangeForm({ initialRange, onSubmit }: CustomRangeFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customRangeSchema),
    defaultValues: {
      fromDays: String(initialRange?.fromDays ?? ''),
      toDays: String(initialRange?.toDays ?? ''),
    },
  });
  const submitForm = handleSubmit((range) => onSubmit(range));
  return (
    <>
      <FormField
        control={control}
        name="fromDays"
        label="From (days overdue)"
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="toDays"
        label="To (days overdue)"
        inputMode="numeric"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Show bills" onPress={submitForm} />
    </>
  );
}

interface OverdueChipsProps {
  range: OverdueRange;
  onChange(range: OverdueRange): void;
}

export function OverdueChips({ range, onChange }: OverdueChipsProps) {
  const [isEditing, setIsEditing] = useState(false);
  const isCustom = !PRESET_RANGES.includes(range);

  function applyCustomRange(customRange: OverdueRange) {
    setIsEditing(false);
    onChange(customRange);
  }

  return (
    <>
      <ChipGroup label="Days overdue" scrolls>
        {PRESET_RANGES.map((preset, index) => (
          <Chip
            key={index}
            label={formatOverdueRange(preset)}
            isSelected={preset === range}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip label="Custom" isSelected={isCustom} onPress={() => setIsEditing(true)} />
      </ChipGroup>
      {isEditing && (
        <BottomSheet title="Custom range" onDismiss={() => setIsEditing(false)}>
          <CustomRangeForm initialRange={isCustom ? range : null} onSubmit={applyCustomRange} />
        </BottomSheet>
      )}
    </>
  );
}
