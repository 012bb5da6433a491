import { FormProvider, useFormState } from 'react-hook-form';
import { Button } from '../ui/Button.jsx';
import { ErrorNotice } from '../ui/Notice.jsx';

/** Takes the result of `useSchemaForm`. An error that concerns no one field is shown above `actions`. */
export function Form({ form, handleSubmit, actions, children }) {
  const { errors } = useFormState({ control: form.control });
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={handleSubmit} className="space-y-4">
        {children}
        <ErrorNotice error={errors.root} />
        {actions}
      </form>
    </FormProvider>
  );
}

export function SubmitButton(props) {
  const { isSubmitting } = useFormState();
  return <Button type="submit" variant="primary" isBusy={isSubmitting} {...props} />;
}

export function FieldRow({ children }) {
  return <div className="grid grid-cols-2 gap-3">{children}</div>;
}
