import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getLabelKey, normalizeSearchText } from '@/core/text';
import { materialStrings } from '@/i18n/materials';
import { ChipRow, RemovableChip } from '@/ui/components/Chip';
import { TextField } from '@/ui/components/TextField';
import { useFieldBinding } from '@/ui/forms/FormFields';
import { USER_EDIT } from '@/ui/forms/useValidatedForm';
import { layoutStyles } from '@/ui/theme';

import { getTagsError, mergeTags, TAG_SEPARATOR, type MaterialFormApi } from './materialFormSchema';

const MAX_TAG_SUGGESTIONS = 12;

interface TagsFieldProps {
  form: MaterialFormApi;
  usedTags: readonly string[];
}

export function TagsField({ form, usedTags }: TagsFieldProps): ReactElement {
  const { control } = form;
  const tags = useWatch({ control, name: 'tags' });
  const {
    value: tagText,
    onChangeText: setTagText,
    ...inputProps
  } = useFieldBinding({ control, name: 'tagText' });

  function addTags(text: string): void {
    const nextTags = mergeTags(tags, text);
    const message = getTagsError(nextTags);
    if (message) {
      form.setValue('tagText', text, { shouldDirty: true });
      form.setError('tagText', { message });
      return;
    }
    form.setValue('tags', nextTags, USER_EDIT);
    form.setValue('tagText', '', USER_EDIT);
  }

  const addedTagKeys = new Set(tags.map(getLabelKey));
  const searchText = normalizeSearchText(tagText.trim());
  const suggestionChips = usedTags
    .filter(
      (tag) => !addedTagKeys.has(getLabelKey(tag)) && normalizeSearchText(tag).includes(searchText),
    )
    .slice(0, MAX_TAG_SUGGESTIONS)
    .map((tag) => ({
      label: tag,
      accessibilityLabel: materialStrings.addTag(tag),
      onPress: () => addTags(tag),
    }));

  const tagChips = tags.map((tag) => (
    <RemovableChip
      key={tag}
      label={tag}
      accessibilityLabel={materialStrings.removeTag(tag)}
      onPress={() =>
        form.setValue(
          'tags',
          tags.filter((other) => other !== tag),
          USER_EDIT,
        )
      }
    />
  ));

  return (
    <View style={layoutStyles.group}>
      <TextField
        {...inputProps}
        label={materialStrings.tags}
        placeholder={materialStrings.tagPlaceholder}
        value={tagText}
        onChangeText={(text) => (TAG_SEPARATOR.test(text) ? addTags(text) : setTagText(text))}
        onSubmitEditing={() => addTags(tagText)}
        returnKeyType="done"
        submitBehavior={tagText === '' ? 'blurAndSubmit' : 'submit'}
        autoCapitalize="none"
        leading={tagChips}
        boxStyle={styles.box}
        style={styles.input}
      />
      <ChipRow chips={suggestionChips} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexWrap: 'wrap', paddingHorizontal: 6, paddingVertical: 6 },
  input: { minWidth: 110, minHeight: 36, marginHorizontal: 6 },
});
