import { StyleSheet } from "react-native";

import Button from "#/components/ui/Button";
import Sheet from "#/components/ui/Sheet";
import TextField from "#/components/ui/TextField";

/** A box for cells copied from a spreadsheet. `text` has its `label`, `field` and `action`. */
export default function PasteSheet({ text, onSubmit, onClose, children, ...field }) {
  const submit = <Button label={text.action} disabled={!field.value.trim()} onPress={onSubmit} />;
  return (
    <Sheet title={text.label} onClose={onClose} footer={submit}>
      {children}
      <TextField
        label={text.field}
        multiline
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        inputStyle={styles.box}
        {...field}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ box: { height: 180 } });
