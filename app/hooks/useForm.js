import { check } from "@tarim-agi/rules/schemas/check";
import { useFormik } from "formik";
import { useRef, useState } from "react";

import { feelError } from "#/device/haptics";

/**
 * A form held to a schema of the rules. `save` gets the cleaned values; if it is refused, the
 * server's messages appear beside their fields, or as `failure`. Spread `field(name)` on a control.
 */
export function useForm({ schema, initialValues, save, onProblem }) {
  const [refused, setRefused] = useState({});
  const [failure, setFailure] = useState(null);
  // A new object for each failed try, so that its field scrolls into view again.
  const [pointedOut, setPointedOut] = useState(null);
  const isSaving = useRef(false);
  const formik = useFormik({ initialValues, validateOnChange: false, validateOnBlur: false });
  const { values, touched } = formik;
  const { value: cleaned, fields: problems = {} } = check(schema, values);

  /** Points out the first of these fields that has a problem. True if none has. */
  function review(names, found = problems) {
    const name = names.find((candidate) => found[candidate]);
    if (!name) return true;
    names.forEach((candidate) => formik.setFieldTouched(candidate));
    setPointedOut({ name });
    feelError();
    onProblem?.(name);
    return false;
  }

  async function submit() {
    const names = Object.keys(values);
    if (isSaving.current || !review(names)) return;
    isSaving.current = true;
    formik.setSubmitting(true);
    setFailure(null);
    try {
      await save(cleaned);
    } catch (error) {
      setRefused(error.fields ?? {});
      if (review(names, error.fields ?? {})) {
        setFailure(error.message);
        feelError();
      }
    } finally {
      isSaving.current = false;
      formik.setSubmitting(false);
    }
  }

  function set(name, value) {
    formik.setFieldValue(name, value);
    setRefused(({ [name]: _outdated, ...others }) => others);
  }

  /** Starts afresh from these values, with no message showing. */
  function reset(newValues) {
    formik.resetForm({ values: newValues });
    setRefused({});
    setFailure(null);
  }

  const field = (name) => ({
    value: values[name],
    onChange: (value) => set(name, value),
    // Passing through an empty field is no mistake yet.
    onBlur: () => values[name] && formik.setFieldTouched(name),
    error: refused[name] ?? (touched[name] ? problems[name] : undefined),
    pointedOut: pointedOut?.name === name ? pointedOut : undefined,
  });

  return {
    values,
    cleaned,
    field,
    set,
    review,
    submit,
    failure,
    isSaving: formik.isSubmitting,
    isDirty: formik.dirty,
    reset,
  };
}
