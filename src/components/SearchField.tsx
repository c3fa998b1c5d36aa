import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  placeholder: string;
  /** Called with the trimmed text once typing pauses. */
  onSearch: (search: string) => void;
  trailing?: ReactNode;
}

export function SearchField({ placeholder, onSearch, trailing }: SearchFieldProps) {
  const [text, setText] = useState('');
  const handleSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => handleSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      role="searchbox"
      aria-label="Search"
      icon="search-outline"
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        <>
          {text !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              onPress={() => setText('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
