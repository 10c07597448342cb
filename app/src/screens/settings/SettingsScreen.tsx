import { useState } from 'react';
import { useStore } from 'zustand';
import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chips';
import { ConfirmDialog } from '../../components/Dialog';
import { ListCard } from '../../components/ListItem';
import { MenuRow, type MenuRowProps } from '../../components/MenuRow';
import { ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { clearCachedData } from '../../features/companies/companyActions';
import { useRuntime } from '../../features/runtime/useRuntime';
import type { Settings } from '../../features/settings/settingsStore';
import { StackScreen } from '../shared/StackScreen';
import { useSaveAction } from '../shared/useSaveAction';

interface ChoiceRowProps<Value extends string> extends Pick<
  MenuRowProps,
  'icon' | 'tone' | 'label'
> {
  optionLabels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

function ChoiceRow<Value extends string>({
  optionLabels,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>) {
  return (
    <MenuRow {...rowProps}>
      <ChipGroup label={rowProps.label}>
        {(Object.keys(optionLabels) as Value[]).map((option) => (
          <Chip
            key={option}
            label={optionLabels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </MenuRow>
  );
}

export function SettingsScreen() {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  const settings = useStore(runtime.settingsStore);
  const [clearStep, setClearStep] = useState<'confirming' | 'clearing' | null>(null);
  const saveSettings = (changes: Partial<Settings>) =>
    runSave(() => runtime.settingsStore.update(() => changes));

  async function confirmClear() {
    setClearStep('clearing');
    await runSave(() => clearCachedData(runtime));
    setClearStep(null);
  }

  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <SectionTitle>Views</SectionTitle>
        <ListCard>
          <SwitchRow
            icon="calendar-outline"
            label="Current date as default ledger end date"
            isOn={settings.ledgerEndIsToday}
            onChange={(ledgerEndIsToday) => saveSettings({ ledgerEndIsToday })}
          />
          <ChoiceRow
            icon="swap-vertical-outline"
            label="Item order"
            optionLabels={{ name: 'Name', code: 'Code' }}
            value={settings.itemOrder}
            onChange={(itemOrder) => saveSettings({ itemOrder })}
          />
          <SwitchRow
            icon="water-outline"
            label="PDF watermark"
            detail="Company name on every page"
            isOn={settings.watermarkOn}
            onChange={(watermarkOn) => saveSettings({ watermarkOn })}
          />
        </ListCard>
        <SectionTitle>This phone</SectionTitle>
        <ListCard>
          <ChoiceRow
            icon="contrast-outline"
            tone="info"
            label="Theme"
            optionLabels={{ auto: 'Auto', light: 'Light', dark: 'Dark' }}
            value={settings.theme}
            onChange={(theme) => saveSettings({ theme })}
          />
          <MenuRow
            icon="trash-outline"
            tone="bad"
            label="Clear cached data"
            detail="Templates and settings stay"
            onPress={() => setClearStep('confirming')}
          />
        </ListCard>
        <AppText variant="detail" color="muted" isCentered>
          Carryfolio {packageJson.version}
        </AppText>
      </ScrollContent>
      {clearStep && (
        <ConfirmDialog
          icon="trash-outline"
          title="Clear cached data?"
          message="Every downloaded company is removed from this phone, and you need the internet to get it back."
          confirmLabel="Clear"
          isBusy={clearStep === 'clearing'}
          onConfirm={confirmClear}
          onDismiss={() => setClearStep(null)}
        />
      )}
    </StackScreen>
  );
}
