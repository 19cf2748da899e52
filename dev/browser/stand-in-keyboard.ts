import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/** About the share of a phone's screen height that its keyboard covers. */
const KEYBOARD_HEIGHT = '38vh';
const FOCUSED_FIELD_SELECTOR = ':is(input, textarea):not([type="checkbox"]):focus';

function getFocusedField(): HTMLElement | null {
  return document.querySelector(FOCUSED_FIELD_SELECTOR);
}

function revealFocusedField(): void {
  requestAnimationFrame(() => getFocusedField()?.scrollIntoView({ block: 'center' }));
}

/** In a browser, react-native-keyboard-controller reports no keyboard and emits no events. */
function reportFocusAsKeyboard(): void {
  KeyboardController.isVisible = () => getFocusedField() !== null;
  KeyboardController.dismiss = async () => getFocusedField()?.blur();
  const emitter = new EventTarget();
  KeyboardEvents.addListener = (name, listener) => {
    const notify = () => listener(KeyboardController.state());
    emitter.addEventListener(name, notify);
    return { remove: () => emitter.removeEventListener(name, notify) };
  };
  document.addEventListener('focusin', () => emitter.dispatchEvent(new Event('keyboardWillShow')));
  document.addEventListener('focusout', () => emitter.dispatchEvent(new Event('keyboardDidHide')));
}

/**
 * While a field has the focus, a grey panel takes the bottom of the viewport and the app gets the
 * rest. This shows what fits above a keyboard, not how a phone moves it there.
 */
export function installStandInKeyboard(): void {
  const style = document.createElement('style');
  style.textContent = `
    body:has(${FOCUSED_FIELD_SELECTOR}) {
      #root { height: calc(100% - ${KEYBOARD_HEIGHT}); }
      &::after {
        content: 'Keyboard';
        position: fixed;
        inset: auto 0 0;
        font: 16px/${KEYBOARD_HEIGHT} sans-serif;
        text-align: center;
        color: light-dark(#50545c, #b0b0b5);
        background: light-dark(#d1d4db, #2b2b2d);
        color-scheme: light dark;
      }
    }`;
  document.head.append(style);
  reportFocusAsKeyboard();
  // A tap on a button leaves a phone's keyboard open.
  document.addEventListener('mousedown', (event) => {
    if (getFocusedField() && !(event.target as HTMLElement).matches('input, textarea')) {
      event.preventDefault();
    }
  });
  document.addEventListener('focusin', revealFocusedField);
  // A submit can add an error below the field. Pressable stops a click from bubbling.
  document.addEventListener('click', revealFocusedField, { capture: true });
}
