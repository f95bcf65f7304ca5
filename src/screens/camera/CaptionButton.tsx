import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { describeText } from '@/core/fields';
import { photoDetailsSchema } from '@/core/records';
import { foldForSearch } from '@/core/search';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Field } from '@/src/components/Field';
import { PillButton } from '@/src/components/PillButton';
import { Pills } from '@/src/components/Pills';
import { Sheet } from '@/src/components/Sheet';
import { space } from '@/src/config/theme';

interface Props {
  caption: string;
  suggestions: string[];
  onChange(caption: string): void;
}

/** However it is closed, what was typed is kept. */
function CaptionSheet({ caption, suggestions, onChange }: Props) {
  const [text, setText] = useState(caption);
  const typed = text === caption ? '' : foldForSearch(text);
  const options = suggestions
    .filter((each) => foldForSearch(each).includes(typed))
    .map((value) => ({ value, label: value }));
  const keep = () => onChange(text);
  return (
    <Sheet title="Name the next shots" onClose={keep}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <Field
          {...describeText(photoDetailsSchema, 'caption')}
          value={text}
          onChange={setText}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={keep}
        />
        {options.length > 0 && (
          <Pills label="Suggestions" options={options} value={text} onChange={onChange} />
        )}
      </ScrollView>
      <ButtonRow>
        <Button label="No caption" look="secondary" onPress={() => onChange('')} />
        <Button label="OK" onPress={keep} />
      </ButtonRow>
    </Sheet>
  );
}

/** Shows the caption in force, and opens the sheet that changes it. */
export function CaptionButton({ caption, suggestions, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const close = (chosen: string) => {
    onChange(chosen);
    setIsOpen(false);
  };
  return (
    <>
      <PillButton
        label={caption || 'Caption'}
        aria-label="Caption"
        accessibilityHint={caption}
        icon={caption === '' ? 'create-outline' : undefined}
        isLit={caption !== ''}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <CaptionSheet caption={caption} suggestions={suggestions} onChange={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  // What stands beside it must not move when the caption changes.
  button: { width: '38%' },
  form: { gap: space.md },
});
