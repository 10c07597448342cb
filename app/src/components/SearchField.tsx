import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search-outline"
      action={
        value
          ? { icon: 'close-circle-outline', label: 'Clear search', onPress: () => onChange('') }
          : undefined
      }
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
