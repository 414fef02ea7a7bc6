import type { FieldValues, FormState } from 'react-hook-form';

import { Text } from './Text';

/** Goes above a form's submit button, because the invalid fields may be scrolled out of view. */
export function FormErrorSummary<Values extends FieldValues>({ formState }: { formState: FormState<Values> }) {
  const errorCount = Object.keys(formState.errors).length;
  if (!formState.isSubmitted || errorCount === 0) return null;
  return (
    <Text variant="supporting" color="error" className="text-center">
      {errorCount === 1 ? 'Check the marked answer' : `Check the ${errorCount} marked answers`}
    </Text>
  );
}
