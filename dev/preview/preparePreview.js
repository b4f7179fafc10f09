import { TextInput } from 'react-native';
import { positionWheels } from './positionWheels';

const PREVIEW_CSS = `
  textarea { field-sizing: content; resize: none; }
  input:focus, textarea:focus { outline: none; }
  svg { position: relative; flex-shrink: 0; }
  * { scrollbar-width: none; }
`;

/** Makes the browser behave like a phone where react-native-web does not. */
export function preparePreview() {
  // @gorhom/bottom-sheet calls this method, which react-native-web has under its former name.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
  positionWheels();
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
}
