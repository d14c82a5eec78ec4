import { memo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import type { ItemInput } from '../../../shared/domain/records/drafts';
import { STAGES } from '../../../shared/domain/records/item';
import { FormSection } from '../../../shared/ui/form/FormSection';
import { StrengthField } from '../../../shared/ui/form/StrengthField';
import { TagPicker } from '../../../shared/ui/form/TagPicker';
import type { FormControl } from '../../../shared/ui/form/useCheckedForm';
import { Segmented } from '../../../shared/ui/Segmented';

/** The part of the item form that takes taps instead of typing. */
export const ChosenFields = memo(
  ({ control }: { control: FormControl<ItemInput> }): ReactElement => (
    <>
      <FormSection title="Stage">
        <Controller
          control={control}
          name="stage"
          render={({ field }) => (
            <Segmented
              label="Stage"
              options={STAGES}
              value={field.value}
              onChoose={field.onChange}
            />
          )}
        />
      </FormSection>
      <StrengthField control={control} name="strength" />
      <FormSection title="Flavor tags">
        <Controller
          control={control}
          name="flavorTags"
          render={({ field }) => <TagPicker {...field} />}
        />
      </FormSection>
    </>
  ),
);
