// The browser entry. Libraries make errors as they load, and with DevTools attached, as it is under Playwright,
// each stack trace has V8 parse its functions again. Importing this way keeps the whole bundle off that stack.
import('./page');
