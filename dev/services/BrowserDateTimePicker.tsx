import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../../lib/services/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, onConfirm, onCancel } = props;
  const [text, setText] = useState(format(value, PATTERNS[mode]));

  function confirmValue(): void {
    const date = parse(text, PATTERNS[mode], value);
    if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
    onConfirm(date);
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <input
            aria-label="Picker value"
            type={mode}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <Button title="Set" disabled={text === ''} onPress={confirmValue} />
          <Button title="Close picker" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: '#0006' },
  dialog: { gap: 12, padding: 18, borderRadius: 18, backgroundColor: 'white' },
});
