import type { useRouteNameForm } from '../hooks/useRouteNameForm';
import { Button } from './Button';
import { FormField } from './FormField';
import { Notice } from './Notice';

interface RouteNameFormProps {
  form: ReturnType<typeof useRouteNameForm>;
  submitLabel: string;
  isSaving: boolean;
  hasFailed: boolean;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

/** The content of a sheet that names or renames a route. */
export function RouteNameForm({
  form,
  submitLabel,
  isSaving,
  hasFailed,
  onSubmit,
  onCancel,
}: RouteNameFormProps) {
  function handleSubmit() {
    if (!isSaving) void form.handleSubmit(({ name }) => onSubmit(name))();
  }

  function handleCancel() {
    form.reset();
    onCancel();
  }

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Route name"
        placeholder="For example, Park loop"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
      {hasFailed && (
        <Notice icon="alert-circle" tone="error">
          Couldn’t save the route. Please try again.
        </Notice>
      )}
      <Button label={submitLabel} isLoading={isSaving} onPress={handleSubmit} />
      <Button label="Cancel" variant="secondary" disabled={isSaving} onPress={handleCancel} />
    </>
  );
}
