import { useState } from "react";

/** Browsers offer to save a password when a real form is submitted. */
export default function PasswordForm({ onSubmit, children }) {
  const [element, setElement] = useState(null);

  function stayOnPage(event) {
    event.preventDefault();
    onSubmit();
  }
  return (
    <form ref={setElement} noValidate onSubmit={stayOnPage} style={{ display: "contents" }}>
      {children(() => element.requestSubmit())}
    </form>
  );
}
