/** Wraps fields that hold a password. `children(submit)` draws them; only browsers need more than that. */
export default function PasswordForm({ onSubmit, children }) {
  return children(onSubmit);
}
