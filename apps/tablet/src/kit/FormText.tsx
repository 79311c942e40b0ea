import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Labelled } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props<T extends FieldValues> extends Omit<TextBoxProps, 'name' | 'onChangeText'> {
  control: Control<T>;
  name: Path<T>;
  label: string;
}

/** A text box bound to a react-hook-form field. */
export function FormText<T extends FieldValues>(props: Props<T>): ReactNode {
  const { control, name, label, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        name={label}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.invalid}
        autoCapitalize="none"
        autoCorrect={false}
        {...rest}
      />
    </Labelled>
  );
}
