import { memo, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_NOTES } from '../../../shared/domain/records/limits';
import type { Tasting, TastingInput } from '../../../shared/domain/records/records';
import { cleanText, codePoints } from '../../../shared/domain/text/clean';
import { formatCount } from '../../../shared/domain/text/format';
import { TOUCH, useTheme } from '../../../shared/theme/theme';
import type { Remark } from '../../../shared/ui/form/FieldFrame';
import { FormRow, useFormRoom } from '../../../shared/ui/form/FormScroll';
import { FormSection } from '../../../shared/ui/form/FormSection';
import { StrengthField } from '../../../shared/ui/form/StrengthField';
import { TagPicker } from '../../../shared/ui/form/TagPicker';
import { TextField } from '../../../shared/ui/form/TextField';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { Row } from '../../../shared/ui/Row';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { TextButton } from '../../../shared/ui/TextButton';
import { StarPicker } from '../Stars';
import { TastingCard } from '../TastingCard';

const COUNT_FROM = 0.9 * MAX_NOTES;

interface Props {
  control: FormControl<TastingInput>;
  /** The item's tasting before this one. */
  previous: Tasting | undefined;
}

function notesCount(notes: string): Remark | undefined {
  const count = codePoints(cleanText(notes) ?? '');
  if (count < COUNT_FROM) return undefined;
  const text = `${formatCount(count)} of ${formatCount(MAX_NOTES)} characters`;
  return { text, ink: count > MAX_NOTES ? 'error' : 'muted' };
}

function Notes({ control }: Pick<Props, 'control'>): ReactElement {
  const { textScale } = useTheme();
  // Never taller than the keyboard leaves room for, so that the line being typed is in view.
  const height = Math.max(72 * textScale, Math.min(172 * textScale, useFormRoom() - 40));
  return (
    <TextField
      control={control}
      name="notes"
      label="Notes"
      hint={notesCount}
      multiline
      style={{ height }}
    />
  );
}

function Tags({ control, previous }: Props): ReactElement {
  const { field } = useController({ control, name: 'flavorTags' });
  return (
    <View>
      <Row wrap spread style={styles.tagsHead}>
        <SectionLabel>Flavor tags</SectionLabel>
        {previous && previous.flavorTags.length > 0 && (
          <TextButton label="Same tags" onPress={() => field.onChange(previous.flavorTags)} />
        )}
      </Row>
      <TagPicker value={field.value} onChange={field.onChange} />
    </View>
  );
}

export const TastingFields = memo(({ control, previous }: Props): ReactElement => (
  <>
    <View>
      <Row wrap spread>
        <SectionLabel>Rating</SectionLabel>
        <Controller
          control={control}
          name="rating"
          render={({ field }) => <StarPicker {...field} />}
        />
      </Row>
      <StrengthField control={control} name="strength" />
      <Tags control={control} previous={previous} />
    </View>
    <FormRow>
      <Notes control={control} />
    </FormRow>
    {previous && (
      <FormSection title="Last time">
        <TastingCard tasting={previous} productionYear={null} />
      </FormSection>
    )}
  </>
));

const styles = StyleSheet.create({
  tagsHead: { minHeight: TOUCH, marginTop: 4, marginBottom: -8, zIndex: 1 },
});
