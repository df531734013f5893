import { check } from "@tarim-agi/rules/schemas/check";
import { useFormik } from "formik";
import { useEffect, useState } from "react";

import { feelError } from "#/device/haptics";
import { lastingMessage } from "#/text/common";

/**
 * A Formik form, validated by a schema of the rules. `save` gets the cleaned values; if it is refused,
 * the server's messages appear beside their fields, or as `failure`. Spread `field(name)` on a control.
 */
export function useForm({ schema, initialValues, save, onProblem }) {
  // A new object for each failed try, so that its field scrolls into view again.
  const [pointedOut, setPointedOut] = useState(null);
  const formik = useFormik({
    initialValues,
    initialStatus: {},
    validate: (typed) => check(schema, typed).fields,
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(typed, { setStatus }) {
      setStatus({});
      try {
        await save(check(schema, typed).value);
      } catch (error) {
        if (!review(Object.keys(typed), error.fields ?? {})) return setStatus({ refused: error.fields });
        setStatus({ failure: lastingMessage(error) });
        feelError();
      }
    },
  });
  const { values, errors, touched, status, validateForm } = formik;

  // `validateOnChange` would check stale values when one tap sets two fields.
  useEffect(() => void validateForm(values), [validateForm, values]);

  /** Points out the first of these fields that has a problem. True if none has. */
  function review(names, problems = errors) {
    const name = names.find((candidate) => problems[candidate]);
    if (!name) return true;
    names.forEach((candidate) => formik.setFieldTouched(candidate));
    setPointedOut({ name });
    feelError();
    onProblem?.(name);
    return false;
  }

  function set(name, value) {
    formik.setFieldValue(name, value);
    if (status.refused?.[name]) formik.setStatus({ refused: { ...status.refused, [name]: undefined } });
  }

  const field = (name) => ({
    value: values[name],
    onChange: (value) => set(name, value),
    // Passing through an empty field is no mistake yet.
    onBlur: () => values[name] && formik.setFieldTouched(name),
    error: status.refused?.[name] ?? (touched[name] ? errors[name] : undefined),
    pointedOut: pointedOut?.name === name ? pointedOut : undefined,
  });

  return {
    values,
    get cleaned() {
      return check(schema, values).value;
    },
    field,
    set,
    review,
    submit: () => !formik.isSubmitting && review(Object.keys(values)) && formik.submitForm(),
    failure: status.failure,
    isSaving: formik.isSubmitting,
    isDirty: formik.dirty,
    /** Starts afresh from these values, with no message showing. */
    reset: (newValues) => formik.resetForm({ values: { ...newValues } }),
  };
}
