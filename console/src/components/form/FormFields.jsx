import { Eye, EyeOff } from 'lucide-react';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from '../ui/Button.jsx';
import { Checkbox } from '../ui/Checkbox.jsx';
import { Select } from '../ui/Select.jsx';
import { Field, FieldError } from './Field.jsx';

function FormField({ input: Input, name, label, hint, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {(inputProps) => <Input {...inputProps} {...field} {...props} />}
    </Field>
  );
}

function PasswordInput(props) {
  const [isShown, setIsShown] = useState(false);
  return (
    <span className="relative block">
      <input
        type={isShown ? 'text' : 'password'}
        autoCapitalize="none"
        spellCheck={false}
        className="field pr-11"
        {...props}
      />
      <IconButton
        label={isShown ? 'Hide password' : 'Show password'}
        icon={isShown ? EyeOff : Eye}
        onClick={() => setIsShown(!isShown)}
        className="absolute top-1 right-1"
      />
    </span>
  );
}

export function TextField(props) {
  return <FormField input="input" className="field" autoComplete="off" {...props} />;
}

export function PasswordField(props) {
  return <FormField input={PasswordInput} {...props} />;
}

export function SelectField(props) {
  return <FormField input={Select} {...props} />;
}

export function CheckboxField({ name, label }) {
  const {
    field: { value, ...field },
    fieldState,
  } = useController({ name });
  return (
    <div>
      <Checkbox label={label} checked={value} {...field} />
      <FieldError message={fieldState.error?.message} />
    </div>
  );
}
