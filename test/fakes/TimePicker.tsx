import { TextInput } from 'react-native';

/** `fireEvent.changeText` picks a time, and the 'blur' event dismisses the picker. */
export function FakeTimePicker({ time, onChange, onDismiss }) {
  return <TextInput aria-label="Time" value={time} onChangeText={onChange} onBlur={onDismiss} />;
}
