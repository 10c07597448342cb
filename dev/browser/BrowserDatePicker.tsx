import { BottomSheet } from '@carryfolio/app/src/components/BottomSheet';
import { Button } from '@carryfolio/app/src/components/Button';
import type { DatePickerProps } from '@carryfolio/app/src/core/services';
import { useRef } from 'react';

export function BrowserDatePicker({ title, value, onSelect, onDismiss }: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Date"
        defaultValue={value}
        max="9999-12-31"
        style={{ padding: 14, border: '1px solid gray', borderRadius: 14, font: '16px system-ui' }}
      />
      <Button label="Done" onPress={() => onSelect(inputRef.current?.value || value)} />
    </BottomSheet>
  );
}
