import type { ComponentProps, ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { translateError } from "@/logic/validation";
import { TextField } from "./TextField";

interface FormTextFieldProps<TValues extends FieldValues, TOutput>
  extends ComponentProps<typeof TextField> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
}

/** A `TextField` that takes its value, error and focus from a react-hook-form field. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={translateError(t, fieldState.error?.message)}
      {...fieldProps}
    />
  );
}
