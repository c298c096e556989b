import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { GUTTER } from '@/theme/metrics';
import { ChipGroup } from '../Chips';
import { Field } from '../TextField';

interface ChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  options: readonly { value: string; label: string }[];
}

/** A labeled row of chips, bound to react-hook-form. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label} hint={hint}>
      <ChipGroup
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        style={{ marginHorizontal: -GUTTER }}
      />
    </Field>
  );
}
