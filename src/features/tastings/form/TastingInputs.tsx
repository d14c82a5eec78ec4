import { memo, type ReactElement, type Ref } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { ITEM_FIELDS } from '../../../shared/domain/items/itemFields';
import type { TastingInput } from '../../../shared/domain/records/drafts';
import { TASTING_LABELS } from '../../../shared/domain/records/entries';
import type { StackParams } from '../../../shared/navigation';
import { AfterFirstDraw } from '../../../shared/ui/AfterFirstDraw';
import { FormRow } from '../../../shared/ui/form/FormScroll';
import { FormSection } from '../../../shared/ui/form/FormSection';
import { NotesField } from '../../../shared/ui/form/NotesField';
import { StrengthField } from '../../../shared/ui/form/StrengthField';
import { TagPicker } from '../../../shared/ui/form/TagPicker';
import { NAME_KEYBOARD, TextField, type Focusable } from '../../../shared/ui/form/TextField';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { Row } from '../../../shared/ui/Row';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StarPicker } from '../../../shared/ui/Stars';
import { LastTime } from './LastTime';

interface Props {
  control: FormControl<TastingInput>;
  identity: StackParams['TastingForm'];
  notesRef: Ref<Focusable>;
}

export const TastingInputs = memo(({ control, identity, notesRef }: Props): ReactElement => (
  <>
    {identity.itemId === null && (
      <FormRow>
        <TextField
          {...NAME_KEYBOARD}
          control={control}
          autoFocus={identity.name === ''}
          name="name"
          label={ITEM_FIELDS.name.label}
        />
      </FormRow>
    )}
    <View>
      <Row wrap spread>
        <SectionLabel>{TASTING_LABELS.rating}</SectionLabel>
        <Controller
          control={control}
          name="rating"
          render={({ field }) => <StarPicker {...field} />}
        />
      </Row>
      <StrengthField control={control} name="strength" />
      <FormSection title={TASTING_LABELS.flavorTags}>
        <LastTime control={control} identity={identity} />
        <Controller
          control={control}
          name="flavorTags"
          render={({ field }) => <TagPicker {...field} />}
        />
      </FormSection>
    </View>
    <AfterFirstDraw>
      <NotesField ref={notesRef} control={control} name="notes" />
    </AfterFirstDraw>
  </>
));
