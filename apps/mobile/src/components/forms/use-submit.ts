import { ApiError } from "@doorstep/contract/api-error";
import {
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";

export interface Submission {
  submit: () => void;
  isPending: boolean;
  /** A failure that belongs to no field. */
  error: { message?: string } | undefined;
}

/** Validates `form` and runs `save`. An `ApiError` is shown beside the field that it names. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isFormField = (field: string | undefined): field is Path<Values> =>
    field !== undefined && field in form.getValues();

  const validateAndSave = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const { field, message } =
        error instanceof ApiError ? error : new ApiError("internal_error");
      form.setError(
        isFormField(field) ? field : "root",
        { message },
        { shouldFocus: true },
      );

      if (!(error instanceof ApiError)) throw error;
    }
  });

  return {
    submit() {
      if (!isSubmitting) void validateAndSave();
    },
    isPending: isSubmitting,
    error: errors.root,
  };
}
