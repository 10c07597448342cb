import type { DateRange } from '@carryfolio/contract/calendarDay';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chips';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { formatDay } from '../../core/format/dates';
import { useOpenCompany } from '../../features/companies/useCompany';
import { listRangePresets } from '../../features/ledgers/statementRange';
import { useRuntime, useToday } from '../../features/runtime/useRuntime';

const FIELDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

/** The dates that the user chose. A missing end keeps following its default. */
export interface RangeSelection extends Partial<DateRange> {
  presetLabel?: string;
}

interface RangeControlsProps {
  range: DateRange;
  selection: RangeSelection;
  onChange(selection: RangeSelection): void;
}

export function RangeControls({ range, selection, onChange }: RangeControlsProps) {
  const { DatePicker } = useRuntime().services;
  const presets = listRangePresets(useOpenCompany(), useToday());
  const [openField, setOpenField] = useState<(typeof FIELDS)[number] | null>(null);

  return (
    <Column gap={10}>
      <Row gap={10} wraps>
        {FIELDS.map((field) => (
          <Card
            key={field.name}
            variant="control"
            label={`${field.label} ${formatDay(range[field.name])}`}
            onPress={() => setOpenField(field)}
            style={styles.field}
          >
            <Icon name="calendar-outline" color="muted" />
            <Column gap={1}>
              <AppText variant="detail" color="muted">
                {field.label}
              </AppText>
              <AppText variant="label">{formatDay(range[field.name])}</AppText>
            </Column>
          </Card>
        ))}
      </Row>
      <ChipGroup label="Period" scrolls>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.label === selection.presetLabel}
            onPress={() => onChange({ ...preset.range, presetLabel: preset.label })}
          />
        ))}
      </ChipGroup>
      {openField && (
        <DatePicker
          title={openField.label}
          value={range[openField.name]}
          onDismiss={() => setOpenField(null)}
          onSelect={(day) => {
            setOpenField(null);
            onChange({ ...selection, [openField.name]: day, presetLabel: undefined });
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
