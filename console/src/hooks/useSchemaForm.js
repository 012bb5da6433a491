import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Returns `{ form, handleSubmit }`. When `onSubmit` is refused, the server's reasons go beside their fields. */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldProblems = error.details?.filter(({ path }) => path[0] in defaultValues) ?? [];
      for (const { path, message } of fieldProblems)
        form.setError(path[0], { message }, { shouldFocus: true });
      if (fieldProblems.length === 0) form.setError('root', { message: error.message });
    }
  }

  return { form, handleSubmit: form.handleSubmit(submitValues) };
}
